import {FlashList} from '@shopify/flash-list';
import {useWindowDimensions} from 'react-native';

import type {LibraryAsset} from '@/services/capabilities/imports';

import AssetCell from './AssetCell';
import LimitedAccessNote from './LimitedAccessNote';

const MAX_CELL_WIDTH = 150;

type Props = {
  assets: LibraryAsset[];
  selectedIds: string[];
  onToggle: (assetId: string) => void;
};

export default function AssetGrid({assets, selectedIds, onToggle}: Props) {
  const {width} = useWindowDimensions();
  return (
    <FlashList
      data={assets}
      extraData={selectedIds}
      numColumns={Math.ceil(width / MAX_CELL_WIDTH)}
      keyExtractor={asset => asset.assetId}
      renderItem={({item: asset}) => (
        <AssetCell
          asset={asset}
          isSelected={selectedIds.includes(asset.assetId)}
          onToggle={onToggle}
        />
      )}
      ListHeaderComponent={<LimitedAccessNote />}
    />
  );
}
