import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Icon, {type IconName} from '@/components/common/Icon';
import Pressable from '@/components/common/Pressable';
import {getTermLabel, ITEM_TYPES, type ItemType} from '@/constants/vocabulary';

const TYPE_ICONS: Record<ItemType, IconName> = {
  building: 'business-outline',
  element: 'layers-outline',
  graphic: 'document-text-outline',
};

type Props = {
  onSelect: (type: ItemType) => void;
  /** Outlined, but not chosen. */
  suggestedType?: ItemType;
  isCompact?: boolean;
};

export default function TypeButtons({
  onSelect,
  suggestedType,
  isCompact,
}: Props) {
  return (
    <View className="flex-row gap-2">
      {ITEM_TYPES.map(type => (
        <Pressable
          key={type}
          role="button"
          accessibilityHint={type === suggestedType ? 'Suggested' : undefined}
          onPress={() => onSelect(type)}
          className={`flex-1 items-center justify-center rounded-card border-2 bg-stone px-0.5 active:opacity-60 ${isCompact ? 'min-h-[84px] gap-1' : 'min-h-[116px] gap-2.5'} ${type === suggestedType ? 'border-accent' : 'border-transparent'}`}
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
