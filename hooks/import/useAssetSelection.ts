import {router, useLocalSearchParams} from 'expo-router';
import xor from 'lodash/xor';
import {useRef, useState} from 'react';

import {useServices} from '@/hooks/useServices';

import {startImport} from './importJob';
import {useLibraryAssets} from './usePhotoLibrary';

/** Listing a whole library takes seconds, so its newest assets come first. */
const FIRST_PAGE_SIZE = 120;

export function useAssetSelection() {
  const services = useServices();
  const {albumId, title = 'All photos'} = useLocalSearchParams<{
    albumId?: string;
    title?: string;
  }>();
  const firstPage = useLibraryAssets(albumId, FIRST_PAGE_SIZE);
  const wholeAlbum = useLibraryAssets(albumId);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const hasStartedRef = useRef(false);
  const assets = wholeAlbum.data ?? firstPage.data ?? [];

  /** The selection, or the whole album when nothing is selected. */
  function importAssets() {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    const ids = new Set(selectedIds);
    startImport(
      services,
      assets.filter(asset => ids.size === 0 || ids.has(asset.assetId)),
      {albumTitle: albumId && title},
    );
    router.dismissTo('/');
  }

  return {
    title,
    assets,
    status: wholeAlbum.status,
    selectedIds,
    importAssets,
    toggleAsset: (assetId: string) =>
      setSelectedIds(ids => xor(ids, [assetId])),
    clearSelection: () => setSelectedIds([]),
    reloadAssets: () => void wholeAlbum.refetch(),
  };
}
