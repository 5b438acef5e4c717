import {useEnabledFields} from '@/hooks/useEnabledFields';
import {formatRepeatedFiling} from '@/services/intake/capture/sameAsLast';
import type {Item} from '@/services/records/records';
import {hideDisabledFields} from '@/services/records/visibleFields';

import FilingShortcut from './FilingShortcut';

type Props = {lastItem: Item; onPress: () => void};

/** Shows the filing and the work that it copies. */
export default function SameAsLastButton({lastItem, onPress}: Props) {
  const item = hideDisabledFields(lastItem, useEnabledFields().enabledFields);
  return (
    <FilingShortcut
      label="Same as last"
      detail={formatRepeatedFiling(item)}
      workName={item.title ?? item.author}
      thumbName={item.thumbName}
      onPress={onPress}
    />
  );
}
