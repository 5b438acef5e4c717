import {Pressable, View} from 'react-native';

import AppText from '@/components/common/AppText';
import type {ModeTabsProps} from '@/hooks/browse/useBrowseModes';

export default function FolderTabs({
  modes,
  activeMode,
  onSelectMode,
}: ModeTabsProps) {
  return (
    <View role="tablist" className="flex-row gap-0.5 bg-paper pt-2">
      {modes.map(mode => {
        const isActive = mode === activeMode;
        return (
          <Pressable
            key={mode.label}
            role="tab"
            aria-selected={isActive}
            onPress={() => onSelectMode(mode)}
            className={`min-h-11 flex-1 items-center justify-center rounded-t-tab active:opacity-60 ${isActive ? 'bg-sheet' : 'bg-stone'}`}
          >
            <AppText
              variant="control"
              tone={isActive ? 'ink' : 'soft'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {mode.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
