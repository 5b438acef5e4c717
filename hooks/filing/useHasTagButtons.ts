import type {OptionalField} from '@/constants/fields';
import {listChildTerms} from '@/constants/vocabulary';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {useProjects} from '@/hooks/useProjects';
import type {Item} from '@/services/records/records';

const BUTTON_FIELDS: OptionalField[] = [
  'rating',
  'favourite',
  'room',
  'materials',
  'concepts',
];

/** False when `TagButtons` would be empty for `item`. */
export function useHasTagButtons({type, category}: Item): boolean {
  const {isFieldEnabled} = useEnabledFields();
  const projects = useProjects() ?? [];
  return (
    BUTTON_FIELDS.some(isFieldEnabled) ||
    listChildTerms(category ?? '').length > 0 ||
    (type !== 'building' && isFieldEnabled('typology')) ||
    (projects.length > 0 && isFieldEnabled('project'))
  );
}
