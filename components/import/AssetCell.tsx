import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import Pressable from '@/components/common/Pressable';
import type {LibraryAsset} from '@/services/capabilities/imports';

import AssetImage from './AssetImage';
import CheckBadge from './CheckBadge';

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
      <CheckBadge isSelected={isSelected} />
    </Pressable>
  );
}
