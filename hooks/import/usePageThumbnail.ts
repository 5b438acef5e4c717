import {useQuery} from '@tanstack/react-query';

import {useServices} from '@/hooks/useServices';
import {createTemporaryUri} from '@/services/media/mediaFiles';
import {enqueueDecode} from '@/services/pictures/decodeQueue';
import {throwIfCancelled} from '@/utils/cancellation';

const THUMBNAIL_OPTIONS = {longEdge: 560, quality: 0.8};

/** The URI of a page's thumbnail, in the directory that each launch empties. */
export function usePageThumbnail(pdfUri: string, pageIndex: number) {
  const {archive, device} = useServices();
  return useQuery({
    queryKey: ['pdfPage', pdfUri, pageIndex],
    staleTime: Infinity,
    queryFn: ({signal}) =>
      enqueueDecode(async () => {
        // The page has scrolled out of view while it waited.
        throwIfCancelled(signal);
        const page = await device.pdfs.renderPage(
          pdfUri,
          pageIndex,
          THUMBNAIL_OPTIONS,
        );
        const uri = createTemporaryUri(archive, '.jpg');
        await archive.files.move(page.uri, uri);
        return uri;
      }),
  });
}
