import {useContext} from 'react';
import {Text, type TextProps} from 'react-native';

import {MaxFontScaleContext} from '@/hooks/useFontScale';

const VARIANT_CLASSES = {
  display: 'font-extrabold text-[34px] leading-[40px] tracking-[-0.8px]',
  title: 'font-extrabold text-[28px] leading-[34px] tracking-[-0.6px]',
  heading: 'font-extrabold text-[20px] leading-[26px] tracking-[-0.3px]',
  body: 'font-regular text-[15px] leading-[21px]',
  strong: 'font-semibold text-[15px] leading-[21px]',
  control: 'font-medium text-[14px] leading-[19px]',
  note: 'font-regular text-[13px] leading-[18px]',
  badge: 'font-medium text-[11px] leading-[15px]',
  label: 'font-semibold text-[11px] uppercase leading-[15px] tracking-[0.6px]',
  mono: 'font-mono text-[12px] leading-[18px]',
};

type Variant = keyof typeof VARIANT_CLASSES;

// Headings grow less than body text, as the system's own do.
const MAX_FONT_SCALES: Partial<Record<Variant, number>> = {
  display: 1.3,
  title: 1.3,
  heading: 1.6,
};

const TONE_CLASSES = {
  ink: 'text-ink',
  soft: 'text-soft',
  accent: 'text-accent',
  paper: 'text-paper',
  white: 'text-white',
};

export type Tone = keyof typeof TONE_CLASSES;

type Props = TextProps & {
  variant?: Variant;
  tone?: Tone;
};

/** `className` is for layout. Font and colour come from `variant` and `tone`. */
export default function AppText({
  variant = 'body',
  tone = 'ink',
  className = '',
  ...textProps
}: Props) {
  const maxFontScale = Math.min(
    useContext(MaxFontScaleContext),
    MAX_FONT_SCALES[variant] ?? Infinity,
  );

  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      {...textProps}
    />
  );
}
