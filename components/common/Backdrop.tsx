import {useAppColorScheme} from '@/hooks/usePalette';

import Pressable from './Pressable';

type Props = {onPress?: () => void};

/** Hidden from screen readers: every overlay has its own button to close it. */
export default function Backdrop({onPress}: Props) {
  // A dark sheet needs a darker ground to stand out from.
  const fill = useAppColorScheme() === 'dark' ? 'bg-black/70' : 'bg-black/45';

  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      className={`absolute inset-0 ${fill}`}
    />
  );
}
