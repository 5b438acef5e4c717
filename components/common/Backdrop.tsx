import {Pressable} from 'react-native';

type Props = {onPress?: () => void};

/** Hidden from screen readers: every overlay has its own button to close it. */
export default function Backdrop({onPress}: Props) {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={() => onPress?.()}
      className="absolute inset-0 bg-black/45"
    />
  );
}
