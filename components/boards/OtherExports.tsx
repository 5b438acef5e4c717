import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import LinkRow from '@/components/common/LinkRow';
import RowList from '@/components/common/RowList';
import Sheet from '@/components/common/Sheet';
import DestinationSheet from '@/components/export/DestinationSheet';
import ExportDialogs from '@/components/export/ExportDialogs';
import {BOARD_FORMATS} from '@/constants/boardFormats';
import {useOtherExports} from '@/hooks/boards/useOtherExports';
import {useSharingOptions} from '@/hooks/export/useSharingOptions';
import type {BoardContent} from '@/services/boards/boardContent';
import type {FeedOptions} from '@/services/boards/output/feedImages';

type Props = Pick<FeedOptions, 'captureFeedImage'> & {content: BoardContent};

/** The exports that make several files. */
export default function OtherExports({content, captureFeedImage}: Props) {
  const flow = useOtherExports(content, captureFeedImage);
  const {includesLocation, notice} = useSharingOptions();

  return (
    <>
      <Card label="Also export as">
        {BOARD_FORMATS[content.board.format].kind === 'feed' && (
          <LinkRow
            label="Carousel"
            description="The Board, then one image for each plate."
            onPress={() => flow.openSheet('carousel')}
          />
        )}
        <LinkRow
          label="Pictures and captions"
          description="For InDesign and other layout tools."
          onPress={() => flow.openSheet('pictures')}
        />
      </Card>
      {flow.sheet === 'pictures' && (
        <DestinationSheet
          title="Pictures and captions"
          description="Numbered, tagged, full-size files, and a table of their captions for InDesign’s Data Merge."
          notice={notice}
          includesLocation={includesLocation}
          directoryDescription="A new folder, inside one that you choose."
          onZip={flow.sharePictures}
          onDirectory={flow.exportPictures}
          onClose={flow.closeSheet}
        />
      )}
      {flow.sheet === 'carousel' && (
        <Sheet title="Carousel" closeLabel="Cancel" onClose={flow.closeSheet}>
          <AppText tone="soft">{`${content.items.length + 1} images, in the order to post them.`}</AppText>
          <RowList>
            <LinkRow
              label="Save to Photos"
              description="Ready to pick in another app."
              onPress={flow.saveCarousel}
            />
            <LinkRow
              label="ZIP"
              description="One file to send or save."
              onPress={flow.shareCarousel}
            />
          </RowList>
        </Sheet>
      )}
      <ExportDialogs job={flow.job} />
    </>
  );
}
