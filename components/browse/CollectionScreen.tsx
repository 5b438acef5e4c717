import isEmpty from 'lodash/isEmpty';
import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import BarTextScope from '@/components/common/BarTextScope';
import EmptyState from '@/components/common/EmptyState';
import SafeView from '@/components/common/SafeView';
import ScreenHeader from '@/components/common/ScreenHeader';
import ToastSlot from '@/components/common/ToastSlot';
import CollectionSummary from '@/components/search/CollectionSummary';
import FilterScope from '@/components/search/FilterScope';
import SearchBar from '@/components/search/SearchBar';
import SelectableGrid from '@/components/selection/SelectableGrid';
import SelectButton from '@/components/selection/SelectButton';
import SelectionBar from '@/components/selection/SelectionBar';
import {useActiveQuery, useScopedQuery} from '@/hooks/browse/useActiveQuery';
import {useCollectionTabs} from '@/hooks/browse/useBrowseModes';
import {useIsTablet} from '@/hooks/useIsTablet';
import {useWindowShape} from '@/hooks/useWindowShape';
import type {ItemQuery} from '@/services/search/itemQuery';
import {useSelectionStore} from '@/store/selectionStore';

import NoMatches from './NoMatches';
import ScreenFocusProvider from './ScreenFocusProvider';
import Sidebar from './Sidebar';

type Props = {
  title: string;
  scope: ItemQuery;
  /** Says how references get here. */
  emptyMessage: string;
  headerButton?: ReactNode;
  /** Shown above the grid. */
  notice?: ReactNode;
  /** A saved search opens without Browse's search and filters. */
  savedSearchId?: string;
};

function CollectionGrid({emptyMessage}: Pick<Props, 'emptyMessage'>) {
  const query = useScopedQuery();
  const isSelecting = useSelectionStore(state => state.isSelecting);
  const emptyState = isEmpty(useActiveQuery()) ? (
    <EmptyState
      icon="images-outline"
      title="Nothing here yet"
      message={emptyMessage}
    />
  ) : (
    <NoMatches />
  );
  return (
    <>
      <View className="flex-1 bg-sheet">
        <SelectableGrid query={query} emptyState={emptyState} />
      </View>
      {isSelecting && <ToastSlot />}
      {isSelecting && <SelectionBar />}
    </>
  );
}

/** A grid of the items in `scope`, with a search and filters of its own. */
export default function CollectionScreen({
  title,
  scope,
  emptyMessage,
  headerButton,
  notice,
  savedSearchId,
}: Props) {
  const isTablet = useIsTablet();
  const {isNarrow} = useWindowShape();
  const noun = scope.projectId ? 'project' : 'collection';
  const tabs = useCollectionTabs(scope);
  const fill = isTablet ? 'bg-paper' : 'bg-sheet';
  const header = (
    <View className="min-w-[220px] max-w-full grow-[24]">
      <ScreenHeader title={title} titleVariant={isTablet ? 'title' : 'heading'}>
        {!isTablet && headerButton}
      </ScreenHeader>
    </View>
  );

  return (
    <ScreenFocusProvider>
      <SafeView edges={['left', 'right']} className="flex-1 flex-row bg-paper">
        {isTablet && (
          <Sidebar {...tabs} activeSearchId={savedSearchId} showsAddButtons />
        )}
        <FilterScope scope={scope} inheritsFilters={!savedSearchId}>
          <SafeView
            edges={['top']}
            className={`flex-1 ${isTablet ? 'bg-sheet' : 'bg-paper'}`}
          >
            <BarTextScope>
              <View className={isTablet ? 'pb-1 pt-3' : 'pb-1'}>
                <SearchBar
                  label={isNarrow ? 'Search here' : `Search this ${noun}`}
                  fillClassName={fill}
                  header={header}
                >
                  <SelectButton fillClassName={fill} />
                  {isTablet && headerButton}
                </SearchBar>
                <CollectionSummary />
              </View>
            </BarTextScope>
            {notice !== undefined && (
              <ScrollView className="max-h-[50%] grow-0">{notice}</ScrollView>
            )}
            <CollectionGrid emptyMessage={emptyMessage} />
          </SafeView>
        </FilterScope>
      </SafeView>
    </ScreenFocusProvider>
  );
}
