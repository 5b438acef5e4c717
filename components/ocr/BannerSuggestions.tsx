import {useState} from 'react';
import {View} from 'react-native';

import {useReadText} from '@/hooks/ocr/useReadText';

import BannerChips from './BannerChips';
import OcrStatus from './OcrStatus';
import ReadTextSheet from './ReadTextSheet';

type Props = {sourceItemId: string; targetItemId: string};

/** Reads the source photo, and offers what it finds for the target item. */
export default function BannerSuggestions({sourceItemId, targetItemId}: Props) {
  const reading = useReadText(sourceItemId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View className="border-t border-rule">
      {reading.suggestions?.lines.length ? (
        <BannerChips
          suggestions={reading.suggestions}
          targetItemId={targetItemId}
          onShowOthers={() => setIsSheetOpen(true)}
        />
      ) : (
        <OcrStatus {...reading} />
      )}
      {isSheetOpen && (
        <ReadTextSheet
          sourceItemId={sourceItemId}
          initialTargetId={targetItemId}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
