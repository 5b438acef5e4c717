import {View} from 'react-native';

import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import {useFilterStore} from '@/store/filterStore';

/** Limited in height, so that it stays above the keyboard. */
export default function NoMatches() {
  const clearFilters = useFilterStore(state => state.clearFilters);
  return (
    <View className="max-h-[300px] flex-1">
      <EmptyState
        icon="search-outline"
        title="No references match"
        message="Try fewer words or filters."
      >
        <Button
          label="Clear filters"
          variant="secondary"
          onPress={clearFilters}
        />
      </EmptyState>
    </View>
  );
}
