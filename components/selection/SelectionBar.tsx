import {View} from 'react-native';

import MakeBoardAction from '@/components/boards/MakeBoardAction';
import AppText from '@/components/common/AppText';
import BarTextScope from '@/components/common/BarTextScope';
import Button from '@/components/common/Button';
import SafeView from '@/components/common/SafeView';
import ExportAction from '@/components/export/ExportAction';
import {useSelectionBar} from '@/hooks/browse/useSelectionBar';
import type {ItemQuery} from '@/services/search/itemQuery';
import {formatNumber} from '@/utils/format';

import EditActions from './EditActions';

type Props = {
  /** Narrows the results that "Select all" adds. */
  scope?: ItemQuery;
};

/** Two rows on a phone, and one where there is room. */
export default function SelectionBar({scope}: Props) {
  const {itemIds, selectAll, deselectAll, stopSelecting} =
    useSelectionBar(scope);
  const actionProps = {itemIds, onDone: stopSelecting};

  return (
    <BarTextScope>
      <SafeView
        edges={['bottom']}
        className="flex-row flex-wrap items-center border-t border-rule bg-paper"
      >
        <View className="shrink grow basis-[340px] flex-row flex-wrap items-center pl-5 pr-3">
          <AppText
            role="status"
            aria-live="polite"
            variant="strong"
            className="grow"
          >
            {`${formatNumber(itemIds.length)} selected`}
          </AppText>
          {itemIds.length > 0 && (
            <Button label="Clear" variant="plain" onPress={deselectAll} />
          )}
          <Button label="Select all" variant="link" onPress={selectAll} />
        </View>
        <View className="shrink grow basis-[380px] flex-row flex-wrap px-2 py-1">
          <EditActions {...actionProps} />
          <MakeBoardAction {...actionProps} />
          <ExportAction {...actionProps} />
        </View>
      </SafeView>
    </BarTextScope>
  );
}
