import {useEffect} from 'react';
import {AccessibilityInfo, ScrollView, View} from 'react-native';

import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Pressable from '@/components/common/Pressable';
import ThemeScope from '@/components/common/ThemeScope';
import BannerSuggestions from '@/components/ocr/BannerSuggestions';
import {useShotBanner} from '@/hooks/capture/useShotBanner';
import {useAppColorScheme} from '@/hooks/usePalette';
import type {Item} from '@/services/records/records';
import {useQuickFileStore} from '@/store/quickFileStore';

type Props = {item: Item};

/** Says how the last shot was filed, until the next shot or a tap to focus. */
export default function ShotBanner({item}: Props) {
  const scheme = useAppColorScheme();
  const setStage = useQuickFileStore(state => state.setStage);
  const banner = useShotBanner(item);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      `Saved as ${banner.filingLabel}`,
    );
  }, [item.id, banner.filingLabel]);

  return (
    <ThemeScope scheme={scheme} className="w-full max-w-[480px] shrink">
      <ScrollView
        alwaysBounceVertical={false}
        className="rounded-card bg-sheet"
        contentContainerClassName="px-4 py-1"
      >
        <View className="-mr-2 flex-row flex-wrap items-center justify-end">
          <Pressable
            role="button"
            accessibilityHint="Files this shot again"
            onPress={() => setStage('sheet')}
            className="min-h-11 grow basis-16 justify-center active:opacity-60"
          >
            <AppText variant="control" numberOfLines={2}>
              {banner.filingLabel}
            </AppText>
            {banner.detail !== '' && (
              <AppText variant="note" tone="soft" numberOfLines={1}>
                {banner.detail}
              </AppText>
            )}
          </Pressable>
          {banner.canKeep && (
            <Button label="Keep" variant="plain" onPress={banner.keepFiling} />
          )}
          {banner.canLabelRun && (
            <Button
              label="Label for run"
              variant="plain"
              onPress={banner.fileAsRunLabel}
            />
          )}
          {banner.canAddMore && (
            <Button
              label="Add more"
              variant="link"
              onPress={() => setStage('addMore')}
            />
          )}
        </View>
        {banner.isReadable && (
          <BannerSuggestions
            key={item.id}
            sourceItemId={item.id}
            targetItemId={item.labelForId ?? item.id}
          />
        )}
      </ScrollView>
    </ThemeScope>
  );
}
