import type {ReactNode} from 'react';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import IconButton from '@/components/common/IconButton';
import SafeView from '@/components/common/SafeView';
import FormScrollView from '@/components/filing/FormScrollView';

const COLUMN_CLASSES = 'w-full max-w-[680px] self-center';

type Props = {
  title: string;
  /** Omit to disable Apply. */
  onApply?: () => void;
  onClose: () => void;
  children: ReactNode;
};

export default function FormPage({title, onApply, onClose, children}: Props) {
  return (
    <SafeView edges={['top', 'left', 'right']} className="flex-1 bg-paper">
      <View
        className={`flex-row items-center gap-1 pb-2 pl-2 pr-5 pt-3 ${COLUMN_CLASSES}`}
      >
        <IconButton label="Close" icon="close" onPress={onClose} />
        <AppText role="heading" variant="heading" className="flex-1">
          {title}
        </AppText>
        <Button label="Apply" disabled={!onApply} onPress={() => onApply?.()} />
      </View>
      <FormScrollView className="flex-1">
        <View className={`gap-4 px-5 pb-6 pt-1 ${COLUMN_CLASSES}`}>
          {children}
        </View>
      </FormScrollView>
    </SafeView>
  );
}
