import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import Pressable from '@/components/common/Pressable';
import type {LibraryAsset} from '@/services/capabilities/imports';

import AssetImage from './AssetImage';

type Props = {
  asset: LibraryAsset;
  isSelected: boolean;
  onToggle: (assetId: string) => void;
};

export default function AssetCell({asset, isSelected, onToggle}: Props) {
  return (
    <Pressable
      role="checkbox"
      aria-label={asset.name}
      aria-checked={isSelected}
      onPress={() => onToggle(asset.assetId)}
      className="aspect-square p-px active:opacity-60"
    >
      <AssetImage assetId={asset.assetId} className="flex-1" />
      {asset.kind === 'video' && (
        <View className="absolute bottom-2 left-2 rounded-full bg-black/60 px-2 py-0.5">
          <Icon name="videocam" size={14} tone="white" />
        </View>
      )}
      <View
        className={`absolute right-2 top-2 h-6 w-6 items-center justify-center rounded-full border-2 border-white ${isSelected ? 'bg-accent' : 'bg-black/20'}`}
      >
        {isSelected && <Icon name="checkmark" size={15} tone="paper" />}
      </View>
    </Pressable>
  );
}
