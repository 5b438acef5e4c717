import isEmpty from 'lodash/isEmpty';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import SafeView from '@/components/common/SafeView';
import {useActiveQuery} from '@/hooks/browse/useActiveQuery';
import {useScreenResults} from '@/hooks/browse/useGridResults';
import {formatCount, formatNumber} from '@/utils/format';

import AddButtons from './AddButtons';

function ResultCount() {
  const isFiltered = !isEmpty(useActiveQuery());
  const itemCount = useScreenResults()?.itemCount ?? 0;
  return (
    <View
      accessible
      role="group"
      aria-label={formatCount(itemCount, 'reference')}
      aria-live={isFiltered ? 'polite' : 'off'}
      className="flex-1"
    >
      <AppText
        variant="badge"
        tone="soft"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {isFiltered ? 'Matches' : 'References'}
      </AppText>
      <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
        {formatNumber(itemCount)}
      </AppText>
    </View>
  );
}

export default function BrowseFooter() {
  return (
    <SafeView edges={['bottom']} className="border-t border-rule bg-paper">
      <View className="flex-row items-center gap-2 px-5 py-3">
        <ResultCount />
        <AddButtons />
      </View>
    </SafeView>
  );
}
