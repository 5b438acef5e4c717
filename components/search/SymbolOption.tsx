import type {ReactNode} from 'react';

import AppText from '@/components/common/AppText';
import Pressable from '@/components/common/Pressable';
import {getToggleProps} from '@/components/common/toggleProps';
import type {OptionProps} from '@/hooks/search/useFilterSheet';
import {formatNumber} from '@/utils/format';

type Props = OptionProps & {children: ReactNode};

/** A swatch or star, above its count. */
export default function SymbolOption({
  option,
  onToggle,
  onNegate,
  children,
}: Props) {
  const {label, isSelected, isNegated, itemCount} = option;
  const count = itemCount === undefined ? ' ' : formatNumber(itemCount);
  const isExcluded = isSelected && isNegated;
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={count}
      {...getToggleProps(isSelected)}
      onPress={() => onToggle(option)}
      onLongPress={() => onNegate(option)}
      className="min-h-11 min-w-11 items-center px-0.5 active:opacity-60"
    >
      {children}
      <AppText
        variant="badge"
        tone={isExcluded ? 'accent' : 'soft'}
        maxFontSizeMultiplier={1.3}
      >
        {isExcluded ? 'not' : count}
      </AppText>
    </Pressable>
  );
}
