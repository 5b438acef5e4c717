import {View} from 'react-native';

import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import {useFilters} from '@/hooks/search/useFilters';
import {useSuggestedSearch} from '@/hooks/search/useSuggestedSearch';

/** Limited in height, so that it stays above the keyboard. */
export default function NoMatches() {
  const clearFilters = useFilters(state => state.clearFilters);
  const updateFilters = useFilters(state => state.updateFilters);
  const suggestion = useSuggestedSearch();
  return (
    <View className="max-h-[320px] flex-1">
      <EmptyState
        icon="search-outline"
        title="No references match"
        message="Try fewer words or filters."
      >
        {suggestion !== null && (
          <Button
            label={`Did you mean ${suggestion}?`}
            variant="link"
            onPress={() => updateFilters({text: suggestion})}
            className="-mb-1 -mt-5"
          />
        )}
        <Button
          label="Clear filters"
          variant="secondary"
          onPress={clearFilters}
        />
      </EmptyState>
    </View>
  );
}
