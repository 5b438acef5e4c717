import Button from '@/components/common/Button';
import SafeView from '@/components/common/SafeView';
import ScreenHeader from '@/components/common/ScreenHeader';
import AssetGrid from '@/components/import/AssetGrid';
import AssetSelectionBar from '@/components/import/AssetSelectionBar';
import LibraryPlaceholder from '@/components/import/LibraryPlaceholder';
import {useAssetSelection} from '@/hooks/import/useAssetSelection';

export default function LibraryPhotosRoute() {
  const {title, assets, status, selectedIds, ...actions} = useAssetSelection();
  return (
    <SafeView className="flex-1 bg-paper">
      <ScreenHeader title={title}>
        {selectedIds.length > 0 && (
          <Button
            label="Clear"
            variant="link"
            onPress={actions.clearSelection}
          />
        )}
      </ScreenHeader>
      {assets.length === 0 || status === 'error' ? (
        <LibraryPlaceholder status={status} onRetry={actions.reloadAssets} />
      ) : (
        <>
          <AssetGrid
            assets={assets}
            selectedIds={selectedIds}
            onToggle={actions.toggleAsset}
          />
          <AssetSelectionBar
            assetCount={status === 'success' ? assets.length : undefined}
            selectedCount={selectedIds.length}
            onImport={actions.importAssets}
          />
        </>
      )}
    </SafeView>
  );
}
