import type {ReactNode} from 'react';
import {Pressable} from 'react-native';

import type {Tone} from '@/components/common/AppText';
import Icon from '@/components/common/Icon';
import type {ItemPages} from '@/hooks/item/useItemDetail';

const ICONS = {Previous: 'caret-back', Next: 'caret-forward'} as const;

type Props = {pages: ItemPages; tone: Tone; children: ReactNode};

/** Previous and Next, on either side of `children`. */
export default function PageButtons({pages, tone, children}: Props) {
  const renderButton = (
    label: keyof typeof ICONS,
    disabled: boolean,
    onPress: () => void,
  ) => (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center active:opacity-60 ${disabled ? 'opacity-25' : ''}`}
    >
      <Icon name={ICONS[label]} size={14} tone={tone} />
    </Pressable>
  );

  return (
    <>
      {renderButton('Previous', !pages.previousItem, pages.showPrevious)}
      {children}
      {renderButton('Next', !pages.nextItem, pages.showNext)}
    </>
  );
}
