import {router} from 'expo-router';
import {useState} from 'react';

import {useJob} from '@/hooks/useJob';
import {useServices} from '@/hooks/useServices';
import type {ImportInput} from '@/services/intake/import/sources/expandInputs';
import {useImportStore} from '@/store/importStore';

import {startImport} from './importJob';
import {receiveShare} from './receiveShare';

/** The ways in. The sheet stays open until something has been chosen. */
export function useImportSources() {
  const services = useServices();
  const {pickers, permissions, externalFiles, pasteImage} = services.device;
  const closeSheet = useImportStore(state => state.closeSourceSheet);
  const [problem, setProblem] = useState<'libraryDenied' | 'nothingCopied'>();
  const {progress, startJob} = useJob();

  function importInputs(inputs: ImportInput[], hasLostLocations = false) {
    setProblem(undefined);
    if (inputs.length > 0) closeSheet();
    startImport(services, inputs, {hasLostLocations});
  }

  /** False when the permission is refused. */
  async function openLibrary(route: '/import/albums' | '/import/photos') {
    if ((await permissions.request('photos')) !== 'granted') return false;
    closeSheet();
    router.push(route);
    return true;
  }

  return {
    problem,
    /** A picker copies, and may download, its files before it returns them. */
    isWaiting: progress !== null,
    closeSheet,
    choosePhotos: () =>
      startJob('Photos did not open', async () => {
        const losesLocations = !pickers.photoPickerKeepsLocation;
        if (losesLocations && (await openLibrary('/import/photos'))) return;
        importInputs(await pickers.pickPhotos(), losesLocations);
      }),
    chooseAlbum: () =>
      startJob('Your albums did not open', async () => {
        if (!(await openLibrary('/import/albums'))) setProblem('libraryDenied');
      }),
    chooseFiles: () =>
      startJob('Files did not open', async () =>
        importInputs(await pickers.pickFiles()),
      ),
    chooseDirectory: () =>
      startJob('That folder did not open', async () => {
        const directory = await externalFiles.pickDirectory('read');
        importInputs(directory ? [{directory}] : []);
      }),
    pastePicture: () =>
      startJob('That picture was not saved', async () => {
        const file = await pasteImage();
        if (!file) return setProblem('nothingCopied');
        closeSheet();
        await receiveShare(services, [file]);
      }),
  };
}
