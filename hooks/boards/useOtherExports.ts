import {useState} from 'react';

import {useExportJob, type RunExport} from '@/hooks/export/useExportJob';
import {useSharingOptions} from '@/hooks/export/useSharingOptions';
import {showToast} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import type {BoardContent} from '@/services/boards/boardContent';
import {saveCarousel, shareCarousel} from '@/services/boards/output/carousel';
import type {FeedOptions} from '@/services/boards/output/feedImages';
import {
  exportPicturesAndCaptions,
  sharePicturesAndCaptions,
} from '@/services/boards/output/picturesAndCaptions';
import {requireOriginals} from '@/services/sync/fetchOriginals';

/** Carousel, and Pictures and captions. Each starts from a sheet of destinations. */
export function useOtherExports(
  content: BoardContent,
  captureFeedImage: FeedOptions['captureFeedImage'],
) {
  const services = useServices();
  const job = useExportJob();
  const {shareLocation} = useSharingOptions();
  const [sheet, setSheet] = useState<'carousel' | 'pictures' | null>(null);
  const {id, board, items} = content;
  const itemIds = items.map(item => item.id);

  function startCarousel(runExport: RunExport) {
    setSheet(null);
    job.startExport(async options => {
      await requireOriginals(services, itemIds, options);
      return runExport(options);
    });
  }

  function startPictures(runExport: RunExport) {
    const captions = itemIds.flatMap(itemId => board.captions[itemId] ?? []);
    job.startExport(async options => {
      await job.askAboutAddresses(
        {itemIds, shareLocation},
        captions,
        options.signal,
      );
      return runExport(options);
    });
  }

  return {
    job,
    sheet,
    openSheet: setSheet,
    closeSheet: () => setSheet(null),
    shareCarousel: () =>
      startCarousel(options =>
        shareCarousel(services, id, {...options, captureFeedImage}),
      ),
    saveCarousel: () =>
      startCarousel(async options => {
        await job.requireLibraryAccess();
        const summary = await saveCarousel(services, id, {
          ...options,
          captureFeedImage,
        });
        showToast('Saved to Photos');
        return summary;
      }),
    sharePictures: () =>
      startPictures(options =>
        sharePicturesAndCaptions(services, content, {
          ...options,
          shareLocation,
        }),
      ),
    exportPictures: () =>
      startPictures(async options => {
        const {uri} = await job.pickDirectory();
        return exportPicturesAndCaptions(services, content, uri, {
          ...options,
          shareLocation,
        });
      }),
  };
}
