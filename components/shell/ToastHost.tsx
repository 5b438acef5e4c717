import {useEffect} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';

import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Icon from '@/components/common/Icon';
import ThemeScope from '@/components/common/ThemeScope';
import {FLOATING_SHADOW} from '@/constants/theme';
import type {ToastAction} from '@/hooks/feedback';

type ToastProps = ToastConfigParams<{action?: ToastAction}>;

function ToastCard({type, text1, text2, props: {action}, hide}: ToastProps) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility([text1, text2].join(' '));
  }, [text1, text2]);

  return (
    <ThemeScope scheme="dark" className="w-full max-w-[444px] px-3">
      <View
        role={type === 'error' ? 'alert' : 'status'}
        className="min-h-[52px] flex-row items-center gap-3 rounded-card border border-rule bg-stone px-4"
        style={{boxShadow: FLOATING_SHADOW}}
      >
        {type === 'error' && <Icon name="alert-circle-outline" tone="accent" />}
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
    </ThemeScope>
  );
}

// The library keeps a hidden toast mounted, where screen readers would find it.
const renderToast = (props: ToastProps) =>
  props.isVisible && <ToastCard {...props} />;

const TOAST_CONFIG = {info: renderToast, error: renderToast};

// A toast stays clear of the buttons in the header and the footer.
const HEADER_HEIGHT = 60;
const FOOTER_HEIGHT = 80;

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + HEADER_HEIGHT}
      bottomOffset={insets.bottom + FOOTER_HEIGHT}
    />
  );
}
