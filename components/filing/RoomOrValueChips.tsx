import {FIELD_LABELS} from '@/constants/fields';
import {getTermLabel, listChildTerms, listTerms} from '@/constants/vocabulary';
import {useEnabledFields} from '@/hooks/useEnabledFields';

import TermChips, {type TermSelection} from './TermChips';

type Props = TermSelection & {type: string | null; category: string | null};

/** The third level of filing: a Building's room or an Element's value. */
export default function RoomOrValueChips({
  type,
  category,
  ...selection
}: Props) {
  const {isFieldEnabled} = useEnabledFields();

  if (type === 'building' && isFieldEnabled('room')) {
    return (
      <TermChips
        label={FIELD_LABELS.room}
        terms={listTerms('room')}
        {...selection}
      />
    );
  }
  if (type === 'element' && category !== null) {
    return (
      <TermChips
        label={getTermLabel(category)}
        terms={listChildTerms(category)}
        {...selection}
      />
    );
  }
  return null;
}
