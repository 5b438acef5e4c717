import {router} from 'expo-router';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Pressable from '@/components/common/Pressable';
import SectionLabel from '@/components/common/SectionLabel';
import {
  useSavedSearchCount,
  useSavedSearches,
} from '@/hooks/search/useSavedSearches';
import type {SavedSearch} from '@/services/archive/savedSearches';

type RowProps = {search: SavedSearch; isActive: boolean};

function SavedSearchRow({search, isActive}: RowProps) {
  const count = useSavedSearchCount(search);
  return (
    <Pressable
      role="button"
      aria-label={search.name}
      accessibilityHint={count}
      onPress={() => router.navigate(`/collection/search/${search.id}`)}
      className={`min-h-11 flex-row items-center gap-2 rounded-l-tab px-3.5 py-1 active:opacity-60 ${isActive ? 'bg-sheet' : 'bg-transparent'}`}
    >
      <AppText
        variant={isActive ? 'strong' : 'body'}
        numberOfLines={2}
        className="flex-1"
      >
        {search.name}
      </AppText>
      <AppText variant="mono" tone="soft">
        {count}
      </AppText>
    </Pressable>
  );
}

type Props = {activeId?: string; className: string};

export default function SavedSearchList({activeId, className}: Props) {
  const searches = useSavedSearches() ?? [];
  if (searches.length === 0) return null;
  return (
    <View className={className}>
      <View className="px-3.5 pb-1">
        <SectionLabel>Saved searches</SectionLabel>
      </View>
      {searches.map(search => (
        <SavedSearchRow
          key={search.id}
          search={search}
          isActive={search.id === activeId}
        />
      ))}
    </View>
  );
}
