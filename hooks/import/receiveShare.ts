import partition from 'lodash/partition';

import {showToast} from '@/hooks/feedback';
import type {IncomingFile} from '@/services/capabilities/imports';
import {importFiles} from '@/services/intake/import/importFiles';
import {listImportedItemIds} from '@/services/intake/import/outcomes';
import {getFileKind} from '@/services/intake/import/sources/fileKinds';
import type {Item} from '@/services/records/records';
import type {Services} from '@/services/services';
import {useIncomingShareStore} from '@/store/incomingShareStore';
import {UserFacingError} from '@/utils/errors';
import {findLink} from '@/utils/links';

import {choosePages, showSummary, startImport} from './importJob';

/** Saves first and asks second, so leaving the sheet loses nothing. */
async function savePictures(
  services: Services,
  files: IncomingFile[],
  fields: Partial<Item>,
) {
  const {startSaving, finishSaving} = useIncomingShareStore.getState();
  let itemIds: string[] = [];
  startSaving(files.length);
  try {
    const summary = await importFiles(services, files, {
      origin: 'share',
      fields,
      choosePages,
    });
    itemIds = listImportedItemIds(summary);
    if (itemIds.length < files.length) showSummary(summary);
    else if (!useIncomingShareStore.getState().isOpen) showToast('Saved');
  } finally {
    finishSaving(files.length, itemIds);
  }
}

/** A link in `text` becomes the Source of each of `files`. It is never fetched. */
export async function receiveShare(
  services: Services,
  files: IncomingFile[],
  text = '',
): Promise<void> {
  if (files.length === 0) {
    throw new UserFacingError('Share the picture itself, not a link to it.');
  }
  const link = findLink(text);
  const fields = link ? {sourceText: link.url} : {};
  // These take too long for the sheet, and pages are Graphics already.
  const [containers, pictures] = partition(files, ({name}) =>
    ['pdf', 'zip'].includes(getFileKind(name)),
  );
  startImport(services, containers, {origin: 'share', fields});
  if (pictures.length > 0) await savePictures(services, pictures, fields);
}
