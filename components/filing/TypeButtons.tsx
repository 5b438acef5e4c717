import {Pressable, View} from 'react-native';

import AppText from '@/components/common/AppText';
import Icon, {type IconName} from '@/components/common/Icon';
import {getTermLabel, ITEM_TYPES, type ItemType} from '@/constants/vocabulary';

const TYPE_ICONS: Record<ItemType, IconName> = {
  building: 'business-outline',
  element: 'layers-outline',
  graphic: 'document-text-outline',
};

type Props = {onSelect: (type: ItemType) => void};

export default function TypeButtons({onSelect}: Props) {
  return (
    <View className="flex-row gap-2">
      {ITEM_TYPES.map(type => (
        <Pressable
          key={type}
          role="button"
          onPress={() => onSelect(type)}
          className="min-h-[116px] flex-1 items-center justify-center gap-2.5 rounded-card bg-stone px-1 active:opacity-60"
        >
          <Icon name={TYPE_ICONS[type]} size={30} />
          <AppText variant="strong" numberOfLines={1} adjustsFontSizeToFit>
            {getTermLabel(type)}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}
