import {useQuery} from '@tanstack/react-query';

import {useServices} from '@/hooks/useServices';

// The library changes outside the app, so each visit reads it again.
const NO_CACHE = {gcTime: 0, structuralSharing: false};

export function useLibraryAlbums() {
  const {photoLibrary} = useServices().device;
  return useQuery({
    ...NO_CACHE,
    queryKey: ['libraryAlbums'],
    queryFn: () => photoLibrary.listAlbums(),
  });
}

export function useLibraryAssets(albumId?: string, limit?: number) {
  const {photoLibrary} = useServices().device;
  return useQuery({
    ...NO_CACHE,
    queryKey: ['libraryAssets', albumId, limit],
    queryFn: () => photoLibrary.listAssets({albumId, limit}),
  });
}

export function useIsLibraryLimited(): boolean {
  const {photoLibrary} = useServices().device;
  const {data: isLimited = false} = useQuery({
    ...NO_CACHE,
    queryKey: ['isLibraryLimited'],
    queryFn: () => photoLibrary.isAccessLimited(),
  });
  return isLimited;
}
