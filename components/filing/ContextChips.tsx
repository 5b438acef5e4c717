import {FIELD_LABELS} from '@/constants/fields';
import {listChildTerms, listTerms} from '@/constants/vocabulary';
import {useEnabledFields} from '@/hooks/useEnabledFields';

import TermChips, {type TermSelection} from './TermChips';

type Props = TermSelection & {field: 'typology' | 'room'};

/** Every typology or room, unless that field is switched off. */
export default function ContextChips({field, ...selection}: Props) {
  if (!useEnabledFields().isFieldEnabled(field)) return null;
  const terms =
    field === 'room' ? listTerms('room') : listChildTerms('building');
  return <TermChips label={FIELD_LABELS[field]} terms={terms} {...selection} />;
}
