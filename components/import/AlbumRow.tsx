import {router} from 'expo-router';

import AppText from '@/components/common/AppText';
import Icon from '@/components/common/Icon';
import Pressable from '@/components/common/Pressable';
import {useLibraryAssets} from '@/hooks/import/usePhotoLibrary';
import type {LibraryAlbum} from '@/services/capabilities/imports';
import {formatNumber} from '@/utils/format';

import AssetImage from './AssetImage';

/** The row for the whole library has only a title. */
type Props = {album: Partial<LibraryAlbum>};

export default function AlbumRow({album: {id, title, assetCount}}: Props) {
  const cover = useLibraryAssets(id, 1).data?.[0];
  return (
    <Pressable
      role="button"
      aria-label={title}
      onPress={() =>
        router.navigate({
          pathname: '/import/photos',
          params: id === undefined ? {} : {albumId: id, title},
        })
      }
      className="w-full max-w-[680px] flex-row items-center gap-3 self-center px-5 py-1.5 active:opacity-60"
    >
      <AssetImage assetId={cover?.assetId} className="h-16 w-16" />
      <AppText variant="strong" numberOfLines={2} className="flex-1">
        {title}
      </AppText>
      {assetCount !== undefined && (
        <AppText variant="mono" tone="soft">
          {formatNumber(assetCount)}
        </AppText>
      )}
      <Icon name="chevron-forward" size={16} />
    </Pressable>
  );
}
