import {useEffect} from 'react';

import {runAction, showError, showToast} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import type {IncomingFile} from '@/services/capabilities/imports';
import type {ImportServices} from '@/services/intake/import/importBatch';
import {importFiles} from '@/services/intake/import/importFiles';
import {listImportedItemIds} from '@/services/intake/import/outcomes';
import {useImportStore} from '@/store/importStore';
import {useIncomingShareStore} from '@/store/incomingShareStore';
import {UserFacingError} from '@/utils/errors';

const ERROR_TITLE = 'That share was not saved';

/** Saves first and asks second, so leaving the sheet loses nothing. */
async function receiveShare(services: ImportServices, files: IncomingFile[]) {
  if (files.length === 0) {
    throw new UserFacingError('Share the picture itself, not a link to it.');
  }
  const {openShare, updateShare} = useIncomingShareStore.getState();
  const shareId = openShare(files.length);
  const summary = await importFiles(services, files, {
    origin: 'share',
    onProgress: progress => updateShare(shareId, {status: 'saving', progress}),
  }).catch((error: unknown) => {
    updateShare(shareId, null);
    throw error;
  });

  const itemIds = listImportedItemIds(summary);
  const share =
    itemIds.length > 0 ? ({status: 'saved', itemIds} as const) : null;
  const isSheetOpen = updateShare(shareId, share);
  if (itemIds.length < files.length) {
    useImportStore.getState().addSummary(summary);
  } else if (!isSheetOpen) {
    showToast('Saved');
  }
}

export function useShareIntake(): void {
  const services = useServices();
  useEffect(
    () =>
      services.device.subscribeToShares({
        onShare: files =>
          runAction(ERROR_TITLE, () => receiveShare(services, files)),
        onError: error => showError(ERROR_TITLE, error),
      }),
    [services],
  );
}
