import {FlashList} from '@shopify/flash-list';

import {useIsTablet} from '@/hooks/useIsTablet';
import type {LibraryAsset} from '@/services/capabilities/imports';

import AssetCell from './AssetCell';
import LibraryAccessNote from './LibraryAccessNote';

const PHONE_COLUMN_COUNT = 3;
const TABLET_COLUMN_COUNT = 6;

type Props = {
  assets: LibraryAsset[];
  selectedIds: string[];
  onToggle: (assetId: string) => void;
};

export default function AssetGrid({assets, selectedIds, onToggle}: Props) {
  const isTablet = useIsTablet();
  return (
    <FlashList
      data={assets}
      extraData={selectedIds}
      numColumns={isTablet ? TABLET_COLUMN_COUNT : PHONE_COLUMN_COUNT}
      keyExtractor={asset => asset.assetId}
      renderItem={({item: asset}) => (
        <AssetCell
          asset={asset}
          isSelected={selectedIds.includes(asset.assetId)}
          onToggle={onToggle}
        />
      )}
      ListFooterComponent={<LibraryAccessNote />}
    />
  );
}
