import isEmpty from 'lodash/isEmpty';
import {View} from 'react-native';

import Chip from '@/components/common/Chip';
import SafeView from '@/components/common/SafeView';
import SearchBar from '@/components/search/SearchBar';
import SearchSummary from '@/components/search/SearchSummary';
import SelectButton from '@/components/selection/SelectButton';
import {useActiveQuery} from '@/hooks/browse/useActiveQuery';
import {useArchiveItemCount} from '@/hooks/browse/useGridResults';
import {useTermSuggestions} from '@/hooks/browse/useTermSuggestions';
import {useIsTablet} from '@/hooks/useIsTablet';

import BrowseHeader from './BrowseHeader';

type SummaryProps = {
  /** The footer has the number of matches. */
  hasFooter: boolean;
};

type Props = SummaryProps & {onStartSelecting: () => void};

/** Also offers the tags that match the text. Typing renders only this part. */
function BrowseSummary({hasFooter}: SummaryProps) {
  const query = useActiveQuery();
  const {terms, jumpToTerm} = useTermSuggestions(query.text);
  if (isEmpty(query)) return null;
  return (
    <SearchSummary
      showsCount={!hasFooter}
      chips={terms.map(term => (
        <Chip
          key={term.id}
          label={term.title}
          icon="pricetag-outline"
          onPress={() => jumpToTerm(term)}
        />
      ))}
    />
  );
}

export default function BrowseTopBar({hasFooter, onStartSelecting}: Props) {
  const isTablet = useIsTablet();
  const isArchiveEmpty = useArchiveItemCount() === 0;
  const fill = isTablet ? 'bg-paper' : 'bg-sheet';
  return (
    <SafeView edges={['top']} className={isTablet ? 'bg-sheet' : 'bg-paper'}>
      <View className={isTablet ? 'pt-5' : 'pt-1.5'}>
        <SearchBar
          label="Search"
          fillClassName={fill}
          header={!isTablet && <BrowseHeader />}
        >
          <SelectButton
            fillClassName={fill}
            disabled={isArchiveEmpty}
            onStart={onStartSelecting}
          />
        </SearchBar>
        <BrowseSummary hasFooter={hasFooter} />
      </View>
    </SafeView>
  );
}
