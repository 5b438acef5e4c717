import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import BarTextScope from '@/components/common/BarTextScope';
import Button from '@/components/common/Button';
import {formatNumber} from '@/utils/format';

type Props = {
  /** Undefined until the whole album has been listed. */
  assetCount: number | undefined;
  selectedCount: number;
  onImport: () => void;
};

export default function AssetSelectionBar({
  assetCount,
  selectedCount,
  onImport,
}: Props) {
  const hasSelection = selectedCount > 0;
  const count = hasSelection ? selectedCount : assetCount;
  return (
    <BarTextScope>
      <View className="flex-row items-center gap-3 border-t border-rule px-5 py-3">
        <View className="flex-1">
          <AppText variant="badge" tone="soft">
            {hasSelection ? 'Selected' : 'Tap to choose, or take all'}
          </AppText>
          <AppText variant="heading">
            {count === undefined ? 'Counting…' : formatNumber(count)}
          </AppText>
        </View>
        <Button
          label={hasSelection ? 'Import selected' : 'Import all'}
          disabled={count === undefined}
          onPress={onImport}
        />
      </View>
    </BarTextScope>
  );
}
