import type {ReactNode} from 'react';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Pressable from '@/components/common/Pressable';
import type {ModeTabsProps} from '@/hooks/browse/useBrowseModes';

type Props = ModeTabsProps & {
  /** Buttons after the tabs. */
  children?: ReactNode;
};

export default function FolderTabs({
  modes,
  activeMode,
  onSelectMode,
  children,
}: Props) {
  return (
    <View className="flex-row items-end bg-paper">
      <View role="tablist" className="flex-1 flex-row gap-0.5 pt-2">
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
      {children && (
        <View className="flex-row items-center gap-2 pb-1 pl-3 pr-5">
          {children}
        </View>
      )}
    </View>
  );
}
