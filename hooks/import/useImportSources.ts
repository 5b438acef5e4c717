import {router} from 'expo-router';
import {useState} from 'react';

import {useJob} from '@/hooks/useJob';
import {useServices} from '@/hooks/useServices';
import type {IncomingFile} from '@/services/capabilities/imports';
import {useImportStore} from '@/store/importStore';

import {startImport} from './importJob';

/** The three ways in. The sheet stays open until something has been chosen. */
export function useImportSources() {
  const services = useServices();
  const {pickers, permissions} = services.device;
  const closeSheet = useImportStore(state => state.closeSourceSheet);
  const [isLibraryDenied, setIsLibraryDenied] = useState(false);
  const {progress, startJob} = useJob();

  function importPickedFiles(files: IncomingFile[]) {
    if (files.length > 0) closeSheet();
    startImport(services, files);
  }

  /** False when the permission is refused. */
  async function openLibrary(route: '/import/albums' | '/import/photos') {
    if ((await permissions.request('photos')) !== 'granted') return false;
    closeSheet();
    router.push(route);
    return true;
  }

  return {
    isLibraryDenied,
    /** A picker copies, and may download, its files before it returns them. */
    isWaiting: progress !== null,
    closeSheet,
    choosePhotos: () =>
      startJob('Photos did not open', async () => {
        const usesLibrary =
          !pickers.photoPickerKeepsLocation &&
          (await openLibrary('/import/photos'));
        if (!usesLibrary) importPickedFiles(await pickers.pickPhotos());
      }),
    chooseAlbum: () =>
      startJob('Your albums did not open', async () =>
        setIsLibraryDenied(!(await openLibrary('/import/albums'))),
      ),
    chooseFiles: () =>
      startJob('Files did not open', async () =>
        importPickedFiles(await pickers.pickFiles()),
      ),
  };
}
