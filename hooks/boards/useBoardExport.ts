import {useState} from 'react';
import type {View} from 'react-native';

import {runAction} from '@/hooks/feedback';
import {useJob} from '@/hooks/useJob';
import {useServices} from '@/hooks/useServices';
import {
  exportBoard,
  type FeedImage,
} from '@/services/boards/output/exportBoard';
import {shareTemporaryFile} from '@/services/export/shareTemporaryFile';

/** A feed image that must be on screen, under a cover, to be captured. */
export type CaptureRequest = {
  image: FeedImage;
  onReady: (view: View) => void;
  onError: (error: Error) => void;
};

export function useBoardExport(boardId: string) {
  const services = useServices();
  const {progress, startJob, cancelJob} = useJob({cancelsOnUnmount: true});
  const [captureRequest, setCaptureRequest] = useState<CaptureRequest | null>(
    null,
  );

  async function captureFeedImage(image: FeedImage) {
    const view = await new Promise<View>((onReady, onError) =>
      setCaptureRequest({image, onReady, onError}),
    );
    return services.device.captureView(view, image.size);
  }

  function startExport() {
    startJob('The Board was not exported', async options => {
      const file = await exportBoard(services, boardId, {
        ...options,
        captureFeedImage,
      }).finally(() => setCaptureRequest(null));
      // Not awaited, so that the progress dialog closes behind the share sheet.
      runAction('The Board was not shared', () =>
        shareTemporaryFile(services, file),
      );
    });
  }

  return {progress, captureRequest, startExport, cancelExport: cancelJob};
}
