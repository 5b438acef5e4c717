import {
  exportSelectionToDirectory,
  shareItem,
  shareSelectionAsZip,
} from '@/services/export/exportSelection';
import {keepsLocation} from '@/services/export/itemMetadata';
import {useSharingStore} from '@/store/sharingStore';

import {useEnabledFields} from '../useEnabledFields';
import {useServices} from '../useServices';
import {useExportJob} from './useExportJob';

export function useSelectionExport(itemIds: string[], onDone?: () => void) {
  const services = useServices();
  const shareLocation = useSharingStore(state => state.shareLocation);
  const {enabledFields} = useEnabledFields();
  const job = useExportJob(onDone);
  const selection = {itemIds, shareLocation};

  return {
    job,
    includesLocation: keepsLocation({shareLocation, enabledFields}),
    shareSingleItem: () =>
      job.startExport(options => shareItem(services, selection, options)),
    shareZip: () =>
      job.startExport(options =>
        shareSelectionAsZip(services, selection, options),
      ),
    exportToDirectory: () =>
      job.startExport(async options => {
        const {uri, name} = await job.pickDirectory();
        const summary = await exportSelectionToDirectory(
          services,
          selection,
          uri,
          options,
        );
        return {...summary, directoryName: name};
      }),
  };
}
