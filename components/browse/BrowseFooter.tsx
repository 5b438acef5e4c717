import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import SafeView from '@/components/common/SafeView';
import {formatCount, formatNumber} from '@/utils/format';

import AddButtons from './AddButtons';

type Props = {itemCount: number};

export default function BrowseFooter({itemCount}: Props) {
  return (
    <SafeView edges={['bottom']} className="border-t border-rule bg-paper">
      <View className="flex-row items-center gap-2 px-5 py-3">
        <View
          accessible
          role="group"
          aria-label={formatCount(itemCount, 'reference')}
          className="flex-1"
        >
          <AppText
            variant="badge"
            tone="soft"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            References
          </AppText>
          <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
            {formatNumber(itemCount)}
          </AppText>
        </View>
        <AddButtons />
      </View>
    </SafeView>
  );
}
