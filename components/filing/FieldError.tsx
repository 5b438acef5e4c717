import {Keyboard} from 'react-native';

import AppText from '@/components/common/AppText';

import ScrollTarget from './ScrollTarget';

type Props = {message: string | undefined};

export default function FieldError({message}: Props) {
  if (message === undefined) return null;
  return (
    <ScrollTarget enabled={Keyboard.isVisible()}>
      <AppText
        role="alert"
        aria-live="polite"
        variant="note"
        tone="accent"
        className="pb-2.5"
      >
        {message}
      </AppText>
    </ScrollTarget>
  );
}
