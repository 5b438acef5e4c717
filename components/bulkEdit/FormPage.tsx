import type {ReactNode} from 'react';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import SafeView from '@/components/common/SafeView';
import ScreenHeader from '@/components/common/ScreenHeader';
import FormScrollView from '@/components/filing/FormScrollView';

const COLUMN_CLASSES = 'w-full max-w-[680px] self-center';

type Props = {
  title: string;
  /** What Apply will cost. It stays in view under the header. */
  warning?: string;
  /** Omit to disable Apply. */
  onApply?: () => void;
  onClose: () => void;
  children: ReactNode;
};

export default function FormPage({
  title,
  warning,
  onApply,
  onClose,
  children,
}: Props) {
  return (
    <SafeView edges={['top', 'left', 'right']} className="flex-1 bg-paper">
      <View className={COLUMN_CLASSES}>
        <ScreenHeader title={title} onClose={onClose}>
          <Button
            label="Apply"
            disabled={!onApply}
            onPress={() => onApply?.()}
          />
        </ScreenHeader>
        {warning !== undefined && (
          <AppText
            role="alert"
            aria-live="polite"
            variant="control"
            tone="accent"
            className="px-5 pb-2 pt-1"
          >
            {warning}
          </AppText>
        )}
      </View>
      <FormScrollView className="flex-1">
        <View className={`gap-4 px-5 pb-6 pt-1 ${COLUMN_CLASSES}`}>
          {children}
        </View>
      </FormScrollView>
    </SafeView>
  );
}
