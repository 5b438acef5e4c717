import {useQuery} from '@tanstack/react-query';

import {useServices} from '@/hooks/useServices';
import {getMediaUri, getOriginalFile} from '@/services/media/mediaFiles';
import type {Item} from '@/services/records/records';
import {useMediaStore} from '@/store/mediaStore';
import {formatBytes} from '@/utils/formatBytes';

/** `size` is "4032 × 3024 · 3.1 MB", without the bytes while the file is not on this device. */
export function useFileSummary(item: Item) {
  const {files} = useServices().archive;
  const file = getOriginalFile(item);
  const uri = getMediaUri(files, file);
  const {data: info} = useQuery({
    queryKey: ['fileInfo', uri, useMediaStore(state => state.revision)],
    queryFn: () => files.getInfo(uri),
    throwOnError: true,
  });
  const sizes = [
    item.width > 0 && `${item.width} × ${item.height}`,
    info && formatBytes(info.size),
  ];
  return {
    name: item.importedName ?? file.name,
    size: sizes.filter(Boolean).join(' · '),
  };
}
