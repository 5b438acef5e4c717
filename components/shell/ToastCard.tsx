import {View} from 'react-native';
import type {ToastConfigParams} from 'react-native-toast-message';

import AppText from '@/components/common/AppText';
import BarTextScope from '@/components/common/BarTextScope';
import Button from '@/components/common/Button';
import Icon from '@/components/common/Icon';
import ThemeScope from '@/components/common/ThemeScope';
import type {ToastAction} from '@/hooks/feedback';

export type ToastProps = ToastConfigParams<{action?: ToastAction}>;

export default function ToastCard({
  type,
  text1,
  text2,
  props: {action},
  hide,
}: ToastProps) {
  return (
    <ThemeScope
      scheme="dark"
      className="w-full max-w-[444px] self-center px-3 py-1.5"
    >
      <BarTextScope>
        <View
          role={type === 'error' ? 'alert' : 'status'}
          className="min-h-12 flex-row items-center gap-3 rounded-card border border-rule bg-stone px-4"
        >
          {type === 'error' && (
            <Icon name="alert-circle-outline" tone="accent" />
          )}
          <View className="flex-1 py-2.5">
            <AppText variant="strong" numberOfLines={5}>
              {text1}
            </AppText>
            {Boolean(text2) && (
              <AppText variant="note" tone="soft">
                {text2}
              </AppText>
            )}
          </View>
          {action && (
            <Button
              label={action.label}
              variant="link"
              onPress={() => {
                hide();
                action.onPress();
              }}
              className="-mr-2"
            />
          )}
        </View>
      </BarTextScope>
    </ThemeScope>
  );
}
