import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import IconButton from '@/components/common/IconButton';
import LinkRow from '@/components/common/LinkRow';
import {formatNumber} from '@/utils/format';

type Props = {
  name: string;
  itemCount: number;
  onOpen: () => void;
  /** Omit for items that have no coordinates. */
  onShowOnMap?: () => void;
};

export default function PlaceRow({
  name,
  itemCount,
  onOpen,
  onShowOnMap,
}: Props) {
  return (
    <View className="mx-5 flex-row items-center border-b border-rule">
      <View className="-ml-3 w-11 items-center">
        {onShowOnMap ? (
          <IconButton
            label={`Show ${name} on the map`}
            icon="location-outline"
            tone="accent"
            onPress={onShowOnMap}
          />
        ) : (
          <Icon name="help-circle-outline" tone="soft" />
        )}
      </View>
      <View className="flex-1">
        <LinkRow
          label={name}
          detail={formatNumber(itemCount)}
          onPress={onOpen}
        />
      </View>
    </View>
  );
}
