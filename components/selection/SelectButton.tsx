import {Keyboard} from 'react-native';

import AppText from '@/components/common/AppText';
import Pressable from '@/components/common/Pressable';
import {useSelectionStore} from '@/store/selectionStore';

type Props = {
  /** The background colour outside select mode. */
  fillClassName: string;
  disabled?: boolean;
  onStart?: () => void;
};

export default function SelectButton({
  fillClassName,
  disabled = false,
  onStart,
}: Props) {
  const isSelecting = useSelectionStore(state => state.isSelecting);
  const setSelection = useSelectionStore(state => state.setSelection);
  const stopSelecting = useSelectionStore(state => state.stopSelecting);
  const idleTone = disabled ? 'soft' : 'ink';

  function startSelecting() {
    // The keyboard would cover the selection bar.
    Keyboard.dismiss();
    setSelection(new Set());
    onStart?.();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled && !isSelecting}
      onPress={isSelecting ? stopSelecting : startSelecting}
      className={`min-h-11 min-w-[70px] items-center justify-center rounded-full px-3 active:opacity-60 ${isSelecting ? 'bg-ink' : fillClassName}`}
    >
      <AppText variant="strong" tone={isSelecting ? 'paper' : idleTone}>
        {isSelecting ? 'Done' : 'Select'}
      </AppText>
    </Pressable>
  );
}
