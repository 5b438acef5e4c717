import throttle from 'lodash/throttle';
import {useCallback, useState} from 'react';
import type {View} from 'react-native';

import {runAction} from '@/hooks/feedback';
import {useJob} from '@/hooks/useJob';
import {useServices} from '@/hooks/useServices';
import type {BoardContent} from '@/services/boards/boardContent';
import {exportBoard} from '@/services/boards/output/exportBoard';
import type {FeedImage} from '@/services/boards/output/feedImages';
import {shareTemporaryFile} from '@/services/export/shareTemporaryFile';
import {requireOriginals} from '@/services/sync/fetchOriginals';

/** A feed image that must be on screen, under a cover, to be captured. */
export type CaptureRequest = {
  image: FeedImage;
  onReady: (view: View) => void;
  onError: (error: Error) => void;
};

const PROGRESS_INTERVAL_MS = 300;

export function useBoardExport(content: BoardContent) {
  const services = useServices();
  const {progress, startJob, cancelJob} = useJob({cancelsOnUnmount: true});
  const [captureRequest, setCaptureRequest] = useState<CaptureRequest | null>(
    null,
  );

  const captureFeedImage = useCallback(
    (image: FeedImage) =>
      new Promise<View>((onReady, onError) =>
        setCaptureRequest({image, onReady, onError}),
      )
        .then(view => services.device.captureView(view, image.size))
        .finally(() =>
          setCaptureRequest(request =>
            request?.image === image ? null : request,
          ),
        ),
    [services],
  );

  function startExport() {
    startJob('The Board was not exported', async job => {
      const onProgress = throttle(job.onProgress, PROGRESS_INTERVAL_MS, {
        trailing: false,
      });
      const options = {...job, onProgress};
      const itemIds = content.items.map(item => item.id);
      await requireOriginals(services, itemIds, options);
      const file = await exportBoard(services, content.id, {
        ...options,
        captureFeedImage,
      });
      // Not awaited, so that the progress dialog closes behind the share sheet.
      runAction('The Board was not shared', () =>
        shareTemporaryFile(services, file),
      );
    });
  }

  return {
    progress,
    captureRequest,
    captureFeedImage,
    startExport,
    cancelExport: cancelJob,
  };
}
