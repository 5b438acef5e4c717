import times from 'lodash/times';
import {ActivityIndicator, View} from 'react-native';

import AppText from '@/components/common/AppText';
import Sheet from '@/components/common/Sheet';
import Thumbnail from '@/components/common/Thumbnail';
import TypeButtons from '@/components/filing/TypeButtons';
import {MAX_PREVIEW_COUNT, useShareFiling} from '@/hooks/import/useShareFiling';
import {usePalette} from '@/hooks/usePalette';
import {formatCount} from '@/utils/format';

export default function IncomingShareSheet() {
  const {itemCount, isSaving, previewItems, fileShare, postponeFiling} =
    useShareFiling();
  const palette = usePalette();
  const pictureCount = formatCount(itemCount, 'picture');

  return (
    <Sheet title="File as" closeLabel="Later" onClose={postponeFiling}>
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
        {isSaving
          ? `Saving ${pictureCount}…`
          : `${pictureCount} added to your archive`}
      </AppText>
      <View className="min-h-[116px] justify-center">
        {isSaving ? (
          <ActivityIndicator aria-label="Saving" color={palette.soft} />
        ) : (
          <TypeButtons onSelect={fileShare} />
        )}
      </View>
    </Sheet>
  );
}
