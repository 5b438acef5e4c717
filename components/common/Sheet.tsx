import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useState, type ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Easing} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {PALETTES} from '@/constants/theme';
import {useAppColorScheme} from '@/hooks/usePalette';

import AppText from './AppText';
import Backdrop from './Backdrop';
import BackdropToastSlot, {TOAST_SLOT_HEIGHT} from './BackdropToastSlot';
import BarTextScope from './BarTextScope';
import Button from './Button';
import Overlay from './Overlay';

const MAX_WIDTH = 560;
const FOOTER_HEIGHT = 76;
const ANIMATION = {duration: 180, easing: Easing.out(Easing.cubic)};

// The library's defaults announce the whole sheet as one adjustable control.
const NO_ACCESSIBILITY_PROPS = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
};

type Props = {
  title: string;
  onClose: () => void;
  closeLabel?: string;
  /** Replaces the row with the title and the close button. */
  header?: ReactNode;
  /** One button that stays in view below the content. */
  footer?: ReactNode;
  children: ReactNode;
};

/** Open while mounted. Text entry belongs in a `Dialog` or on a screen. */
export default function Sheet({
  title,
  onClose,
  closeLabel = 'Done',
  header,
  footer,
  children,
}: Props) {
  // Not `usePalette`: the portal is outside any ThemeScope of the screen.
  const palette = PALETTES[useAppColorScheme()];
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const [toastOverflow, setToastOverflow] = useState(0);
  const footerHeight = FOOTER_HEIGHT + insets.bottom;

  return (
    <Overlay label={title} onClose={onClose}>
      <Backdrop onPress={onClose} />
      <BottomSheet
        {...NO_ACCESSIBILITY_PROPS}
        enablePanDownToClose
        // Over-drag adds hidden padding, which a focused control scrolls into view.
        enableOverDrag={false}
        overDragResistanceFactor={0}
        onClose={onClose}
        animationConfigs={ANIMATION}
        maxDynamicContentSize={
          height - insets.top - TOAST_SLOT_HEIGHT - toastOverflow
        }
        backgroundComponent={null}
        handleComponent={SheetHandle}
        style={{
          marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2),
          backgroundColor: palette.sheet,
          borderTopLeftRadius: 20,
          borderTopRightRadius: 20,
        }}
      >
        <BottomSheetScrollView stickyHeaderIndices={[0]}>
          <View className="bg-sheet px-5 pb-2">
            <BarTextScope>
              {header ?? (
                <View className="flex-row items-center gap-2">
                  <AppText
                    role="heading"
                    variant="heading"
                    numberOfLines={2}
                    className="flex-1"
                  >
                    {title}
                  </AppText>
                  <Button
                    label={closeLabel}
                    variant="link"
                    onPress={onClose}
                    className="-mr-2"
                  />
                </View>
              )}
            </BarTextScope>
          </View>
          <View
            className="gap-3 px-5"
            style={{paddingBottom: footer ? footerHeight : insets.bottom + 20}}
          >
            {children}
          </View>
        </BottomSheetScrollView>
        {footer && (
          <View
            className="bg-sheet px-5 pt-3"
            style={{height: footerHeight, marginTop: -footerHeight}}
          >
            <BarTextScope>{footer}</BarTextScope>
          </View>
        )}
      </BottomSheet>
      <BackdropToastSlot onOverflow={setToastOverflow} />
    </Overlay>
  );
}

function SheetHandle() {
  return (
    <View className="items-center pb-1.5 pt-2.5">
      <View className="h-1 w-9 rounded-full bg-rule" />
    </View>
  );
}
