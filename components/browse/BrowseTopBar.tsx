import {View} from 'react-native';

import SafeView from '@/components/common/SafeView';
import {useIsTablet} from '@/hooks/useIsTablet';

import BrowseHeader from './BrowseHeader';
import SearchBar from './SearchBar';
import SearchSummary from './SearchSummary';

type Props = {onStartSelecting: () => void};

export default function BrowseTopBar({onStartSelecting}: Props) {
  const isTablet = useIsTablet();
  return (
    <SafeView edges={['top']} className={isTablet ? 'bg-sheet' : 'bg-paper'}>
      {/* Wraps to two rows, except on a phone held sideways. */}
      <View
        className={`flex-row flex-wrap gap-y-0.5 pb-1 ${isTablet ? 'pt-5' : 'pt-1.5'}`}
      >
        {!isTablet && <BrowseHeader />}
        <SearchBar onStartSelecting={onStartSelecting} />
      </View>
      <SearchSummary />
    </SafeView>
  );
}
