import isEmpty from 'lodash/isEmpty';
import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import AppText from '@/components/common/AppText';
import EmptyState from '@/components/common/EmptyState';
import SafeView from '@/components/common/SafeView';
import ScreenHeader from '@/components/common/ScreenHeader';
import SelectableGrid from '@/components/selection/SelectableGrid';
import SelectButton from '@/components/selection/SelectButton';
import SelectionBar from '@/components/selection/SelectionBar';
import {useActiveQuery} from '@/hooks/browse/useActiveQuery';
import type {ItemQuery} from '@/services/search/itemQuery';
import {useFilterStore} from '@/store/filterStore';
import {useSelectionStore} from '@/store/selectionStore';

import NoMatches from './NoMatches';
import RemovableChip from './RemovableChip';
import ResultSummary from './ResultSummary';
import ScreenFocusProvider from './ScreenFocusProvider';

type Props = {
  title: string;
  scope: ItemQuery;
  /** Says how references get here. */
  emptyMessage: string;
  headerButton?: ReactNode;
  /** Shown above the grid. */
  notice?: ReactNode;
};

/** A grid of the items in `scope`, under the active search and filters. */
export default function CollectionScreen({
  title,
  scope,
  emptyMessage,
  headerButton,
  notice,
}: Props) {
  const activeQuery = useActiveQuery();
  const updateFilters = useFilterStore(state => state.updateFilters);
  const isSelecting = useSelectionStore(state => state.isSelecting);
  const query = {...activeQuery, ...scope};
  const emptyState = isEmpty(activeQuery) ? (
    <EmptyState
      icon="images-outline"
      title="Nothing here yet"
      message={emptyMessage}
    />
  ) : (
    <NoMatches />
  );

  return (
    <ScreenFocusProvider>
      <SafeView edges={['top', 'left', 'right']} className="flex-1 bg-paper">
        <ScreenHeader>
          {headerButton}
          <SelectButton fillClassName="bg-sheet" />
        </ScreenHeader>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={2}
          className="px-5"
        >
          {title}
        </AppText>
        <ResultSummary query={query}>
          {activeQuery.text !== undefined && (
            <RemovableChip
              label={`“${activeQuery.text}”`}
              onRemove={() => updateFilters({text: ''})}
            />
          )}
        </ResultSummary>
        {notice !== undefined && (
          <ScrollView className="max-h-[50%] grow-0">{notice}</ScrollView>
        )}
        <View className="flex-1 bg-sheet">
          <SelectableGrid query={query} emptyState={emptyState} />
        </View>
        {isSelecting && <SelectionBar scope={scope} />}
      </SafeView>
    </ScreenFocusProvider>
  );
}
