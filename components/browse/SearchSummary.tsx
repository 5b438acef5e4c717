import isEmpty from 'lodash/isEmpty';

import Chip from '@/components/common/Chip';
import {useActiveQuery} from '@/hooks/browse/useActiveQuery';
import {useTermSuggestions} from '@/hooks/browse/useTermSuggestions';

import ResultSummary from './ResultSummary';

/** Under the search field: the active filters, and the tags that match the text. */
export default function SearchSummary() {
  const query = useActiveQuery();
  const {terms, jumpToTerm} = useTermSuggestions(query.text);
  if (isEmpty(query)) return null;
  return (
    <ResultSummary query={query}>
      {terms.map(term => (
        <Chip
          key={term.id}
          label={term.title}
          icon="pricetag-outline"
          onPress={() => jumpToTerm(term)}
        />
      ))}
    </ResultSummary>
  );
}
