import {useIsFocused} from 'expo-router';
import {StatusBar} from 'expo-status-bar';
import type {ReactNode} from 'react';

import BarTextScope from '@/components/common/BarTextScope';
import SafeView from '@/components/common/SafeView';
import ThemeScope from '@/components/common/ThemeScope';

type Props = {className?: string; children: ReactNode};

/** A screen that is black in both themes, with its controls in bars. */
export default function DarkScreen({className = '', children}: Props) {
  const isFocused = useIsFocused();
  return (
    <ThemeScope scheme="dark" className="flex-1">
      {isFocused && <StatusBar style="light" />}
      <SafeView className={`flex-1 bg-black ${className}`}>
        <BarTextScope>{children}</BarTextScope>
      </SafeView>
    </ThemeScope>
  );
}
