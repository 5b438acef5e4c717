import {useState, type ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';

import {FLOATING_SHADOW} from '@/constants/theme';

import AppText from './AppText';
import Backdrop from './Backdrop';
import BackdropToastSlot from './BackdropToastSlot';
import Button, {type ButtonVariant} from './Button';
import Overlay from './Overlay';
import SafeView from './SafeView';

type DialogAction = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  disabled?: boolean;
};

type Props = {
  title: string;
  message?: string;
  actions?: DialogAction[];
  onClose: () => void;
  closeLabel?: string;
  children?: ReactNode;
};

/** Open while mounted. A tap outside does nothing, so no input or job is lost. */
export default function Dialog({
  title,
  message,
  actions = [],
  onClose,
  closeLabel = 'Cancel',
  children,
}: Props) {
  const [toastOverflow, setToastOverflow] = useState(0);

  return (
    <Overlay label={title} onClose={onClose}>
      <Backdrop />
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <SafeView className="m-5 flex-1 items-center justify-center">
          <View
            className="w-full max-w-[380px] shrink rounded-sheet bg-sheet"
            style={{boxShadow: FLOATING_SHADOW, marginTop: toastOverflow}}
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerClassName="gap-3 p-5"
            >
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {message !== undefined && (
                <AppText tone="soft">{message}</AppText>
              )}
              {children}
              <View className="mt-2 gap-2">
                {actions.map(action => (
                  <Button key={action.label} {...action} />
                ))}
                <Button
                  label={closeLabel}
                  variant="secondary"
                  onPress={onClose}
                />
              </View>
            </ScrollView>
          </View>
        </SafeView>
      </KeyboardAvoidingView>
      <BackdropToastSlot onOverflow={setToastOverflow} />
    </Overlay>
  );
}
