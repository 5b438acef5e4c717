import times from 'lodash/times';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import ProgressBar from '@/components/common/ProgressBar';
import Sheet from '@/components/common/Sheet';
import Thumbnail from '@/components/common/Thumbnail';
import TypeButtons from '@/components/filing/TypeButtons';
import {MAX_PREVIEW_COUNT, useShareFiling} from '@/hooks/import/useShareFiling';
import type {IncomingShare} from '@/store/incomingShareStore';
import {formatCount} from '@/utils/format';

type Props = {share: IncomingShare};

export default function IncomingShareSheet({share}: Props) {
  const {itemCount, previewItems, fileShare, finishShare} =
    useShareFiling(share);
  const pictureCount = formatCount(itemCount, 'picture');

  return (
    <Sheet title="File as" closeLabel="Later" onClose={finishShare}>
      <View className="flex-row justify-center gap-0.5">
        {times(Math.min(itemCount, MAX_PREVIEW_COUNT), index => (
          <Thumbnail
            key={index}
            thumbName={previewItems[index]?.thumbName ?? null}
            className="aspect-square max-w-[200px] flex-1"
          />
        ))}
      </View>
      <AppText role="status" variant="note" tone="soft" className="text-center">
        {share.status === 'saving'
          ? `Saving ${pictureCount}…`
          : `${pictureCount} added to your archive`}
      </AppText>
      <View className="min-h-[116px] justify-center">
        {share.status === 'saving' ? (
          <ProgressBar label="Saving" progress={share.progress} />
        ) : (
          <TypeButtons onSelect={fileShare} />
        )}
      </View>
    </Sheet>
  );
}
