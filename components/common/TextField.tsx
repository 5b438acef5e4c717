import {useContext, type Ref} from 'react';
import {TextInput, type TextInputProps} from 'react-native';

import {MaxFontScaleContext} from '@/hooks/useFontScale';
import {usePalette} from '@/hooks/usePalette';

type Props = TextInputProps & {
  /** The accessible name. */
  label: string;
  /** Gets the field's own text, as state can be a keystroke behind at Return. */
  onSubmitText?: (text: string) => void;
  ref?: Ref<TextInput>;
};

/** An unframed input in the app's font and colours. */
export default function TextField({
  label,
  onSubmitText,
  className = '',
  ...inputProps
}: Props) {
  const palette = usePalette();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={palette.soft}
      maxFontSizeMultiplier={maxFontScale}
      cursorColor={palette.accent}
      onSubmitEditing={event => onSubmitText?.(event.nativeEvent.text)}
      className={`min-h-11 min-w-0 font-regular text-[15px] text-ink ${className}`}
      {...inputProps}
    />
  );
}
