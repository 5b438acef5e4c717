import {FlashList} from '@shopify/flash-list';

import SafeView from '@/components/common/SafeView';
import ScreenHeader from '@/components/common/ScreenHeader';
import AlbumRow from '@/components/import/AlbumRow';
import LibraryPlaceholder from '@/components/import/LibraryPlaceholder';
import LimitedAccessNote from '@/components/import/LimitedAccessNote';
import {useLibraryAlbums} from '@/hooks/import/usePhotoLibrary';

export default function AlbumsRoute() {
  const {data: albums, status, refetch} = useLibraryAlbums();
  return (
    <SafeView className="flex-1 bg-paper">
      <ScreenHeader title="Choose an album" />
      {albums ? (
        <FlashList
          data={[{title: 'All photos'}, ...albums]}
          renderItem={({item}) => <AlbumRow album={item} />}
          ListHeaderComponent={<LimitedAccessNote />}
        />
      ) : (
        <LibraryPlaceholder status={status} onRetry={() => void refetch()} />
      )}
    </SafeView>
  );
}
