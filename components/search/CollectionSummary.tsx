import uniqBy from 'lodash/uniqBy';

import Chip from '@/components/common/Chip';
import {useBrowseQuery} from '@/hooks/browse/useBrowseQuery';
import {useScreenResults} from '@/hooks/browse/useGridResults';
import {useChoices} from '@/hooks/search/useChoices';
import {useFilterContext} from '@/hooks/search/useFilters';
import {formatChoice} from '@/services/search/clauses';
import {listCommonTags} from '@/services/search/filterChoices';
import {formatNumber} from '@/utils/format';

import SearchSummary from './SearchSummary';

const MAX_TAG_COUNT = 8;

/** A collection's count and filters, then its commonest tags. */
export default function CollectionSummary() {
  // The query of the loaded results, so that the tags never delay the grid.
  const query = useScreenResults()?.query;
  const context = useFilterContext();
  const {selectChoice} = useChoices();
  const {data: tags = []} = useBrowseQuery(
    ['commonTags', query],
    async ({db}) => (query ? listCommonTags(db, query) : []),
    {keepPrevious: true},
  );

  const labelledTags = tags.map(tag => ({
    ...tag,
    label: formatChoice(tag, context) ?? '',
  }));
  const chips = uniqBy(labelledTags, tag => tag.label.toLowerCase())
    .filter(tag => tag.label !== '')
    .slice(0, MAX_TAG_COUNT)
    .map(tag => (
      <Chip
        key={tag.value}
        label={tag.label}
        detail={formatNumber(tag.itemCount)}
        onPress={() => selectChoice(tag)}
      />
    ));
  return <SearchSummary showsCount chips={chips} />;
}
