import {
  exportSelectionToDirectory,
  saveSelectionToLibrary,
  shareItem,
  shareSelectionAsZip,
} from '@/services/export/exportSelection';

import {showToast} from '../feedback';
import {useServices} from '../useServices';
import {useExportJob, type RunExport} from './useExportJob';
import {useSharingOptions} from './useSharingOptions';

export function useSelectionExport(itemIds: string[], onDone?: () => void) {
  const services = useServices();
  const {shareLocation} = useSharingOptions();
  const job = useExportJob(onDone);
  const selection = {itemIds, shareLocation};

  function startExport(runExport: RunExport) {
    job.startExport(async options => {
      await job.askAboutAddresses(selection, [], options.signal);
      return runExport(options);
    });
  }

  return {
    job,
    shareSingleItem: () =>
      startExport(options => shareItem(services, selection, options)),
    shareZip: () =>
      startExport(options => shareSelectionAsZip(services, selection, options)),
    exportToDirectory: () =>
      startExport(async options => {
        const {uri, name} = await job.pickDirectory();
        const summary = await exportSelectionToDirectory(
          services,
          selection,
          uri,
          options,
        );
        return {...summary, directoryName: name};
      }),
    saveToLibrary: () =>
      startExport(async options => {
        await job.requireLibraryAccess();
        const summary = await saveSelectionToLibrary(
          services,
          selection,
          options,
        );
        if (summary.exportedCount === itemIds.length)
          showToast('Saved to Photos');
        return {...summary, isInLibrary: true};
      }),
  };
}
