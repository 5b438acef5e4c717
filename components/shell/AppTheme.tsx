import {StatusBar} from 'expo-status-bar';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import ThemeScope from '@/components/common/ThemeScope';
import {useAppColorScheme} from '@/hooks/usePalette';

type Props = {children: ReactNode};

export default function AppTheme({children}: Props) {
  const scheme = useAppColorScheme();
  return (
    <ThemeScope scheme={scheme} className="flex-1">
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 overflow-hidden bg-paper">{children}</View>
    </ThemeScope>
  );
}
