import {FlashList} from '@shopify/flash-list';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';
import {useState} from 'react';
import {useWindowDimensions} from 'react-native';

import Button from '@/components/common/Button';
import Overlay from '@/components/common/Overlay';
import SafeView from '@/components/common/SafeView';
import ScreenHeader from '@/components/common/ScreenHeader';
import type {PageQuestion} from '@/store/importStore';

import AssetSelectionBar from './AssetSelectionBar';
import PdfPageCell from './PdfPageCell';

const MAX_CELL_WIDTH = 260;
const LIST_PADDING = {paddingHorizontal: 14};

type Props = {question: PageQuestion};

export default function PdfPagePicker({question}: Props) {
  const {pdf, remainingCount, answer} = question;
  const {width} = useWindowDimensions();
  const [selectedIndexes, setSelectedIndexes] = useState<number[]>([]);
  const pageIndexes = range(pdf.pageCount);
  const skipPdf = () => answer([]);

  return (
    <Overlay label={pdf.name} onClose={skipPdf}>
      <SafeView className="flex-1 bg-paper">
        <ScreenHeader title={pdf.name} onClose={skipPdf}>
          {remainingCount > 0 && (
            <Button
              label="Skip all PDFs"
              variant="link"
              onPress={() => answer(null)}
            />
          )}
        </ScreenHeader>
        <FlashList
          data={pageIndexes}
          extraData={selectedIndexes}
          numColumns={Math.ceil(width / MAX_CELL_WIDTH)}
          contentContainerStyle={LIST_PADDING}
          renderItem={({index}) => (
            <PdfPageCell
              pdfUri={pdf.uri}
              pageIndex={index}
              isSelected={selectedIndexes.includes(index)}
              onToggle={() =>
                setSelectedIndexes(current => xor(current, [index]))
              }
            />
          )}
        />
        <AssetSelectionBar
          assetCount={pdf.pageCount}
          selectedCount={selectedIndexes.length}
          onImport={() =>
            answer(
              selectedIndexes.length > 0
                ? sortBy(selectedIndexes)
                : pageIndexes,
            )
          }
        />
      </SafeView>
    </Overlay>
  );
}
