import {FIELD_BY_TAG_FACET, FIELD_LABELS} from '@/constants/fields';
import {listTerms} from '@/constants/vocabulary';
import {useEnabledFields} from '@/hooks/useEnabledFields';

import TermChips, {type TermSelection} from './TermChips';

type Props = TermSelection & {facet: 'material' | 'concept'};

/** Every material or concept, unless that field is switched off. */
export default function TagFacetChips({facet, ...selection}: Props) {
  const {isFieldEnabled} = useEnabledFields();
  const field = FIELD_BY_TAG_FACET[facet];
  if (!isFieldEnabled(field)) return null;

  return (
    <TermChips
      label={FIELD_LABELS[field]}
      terms={listTerms(facet)}
      {...selection}
    />
  );
}
