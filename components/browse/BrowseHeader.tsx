import {router} from 'expo-router';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import SearchField from '@/components/common/SearchField';
import Wordmark from '@/components/common/Wordmark';
import {useFilterStore} from '@/store/filterStore';
import {useImportStore} from '@/store/importStore';

export default function BrowseHeader() {
  const text = useFilterStore(state => state.filters.text ?? '');
  const updateFilters = useFilterStore(state => state.updateFilters);
  const openSourceSheet = useImportStore(state => state.openSourceSheet);
  return (
    <View className="gap-3 px-5 py-3">
      <View className="flex-row items-center justify-between">
        <Wordmark />
        <Button label="Import" variant="compact" onPress={openSourceSheet} />
        <Button
          label="Capture"
          icon="camera-outline"
          onPress={() => router.push('/capture')}
        />
      </View>
      <SearchField
        label="Search"
        value={text}
        onChangeText={nextText => updateFilters({text: nextText})}
        className="bg-sheet"
      />
    </View>
  );
}
