import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import SafeView from '@/components/common/SafeView';
import {formatCount, formatNumber} from '@/utils/format';

import AddButtons from './AddButtons';

type Props = {itemCount: number};

export default function BrowseFooter({itemCount}: Props) {
  return (
    <SafeView edges={['bottom']} className="border-t border-rule bg-paper">
      <View className="flex-row flex-wrap items-center justify-end gap-1 px-2.5 py-3 min-[350px]:gap-2 min-[350px]:px-5">
        <View
          accessible
          role="group"
          aria-label={formatCount(itemCount, 'reference')}
          className="grow"
        >
          <AppText variant="badge" tone="soft">
            References
          </AppText>
          <AppText variant="heading" maxFontSizeMultiplier={1.3}>
            {formatNumber(itemCount)}
          </AppText>
        </View>
        <AddButtons />
      </View>
    </SafeView>
  );
}
