import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {getMediaUri, getOriginalFile} from '@/services/media/mediaFiles';
import type {Item} from '@/services/records/records';
import {useMediaStore} from '@/store/mediaStore';

/** Undefined while loading, and null until the file has synced. */
export function useOriginalUri(item: Item): string | null | undefined {
  const revision = useMediaStore(state => state.revision);
  const file = getOriginalFile(item);
  return useArchiveQuery(
    ['originalUri', file.name, revision],
    async ({files}) => {
      const uri = getMediaUri(files, file);
      return (await files.getInfo(uri)) ? uri : null;
    },
    {keepPrevious: true},
  ).data;
}
