import {
  exportArchiveToDirectory,
  shareArchiveAsZip,
} from '@/services/export/exportEverything';

import {useServices} from '../useServices';
import {useExportJob} from './useExportJob';

export function useArchiveExport() {
  const services = useServices();
  const job = useExportJob();

  return {
    job,
    shareZip: () =>
      job.startExport(options => shareArchiveAsZip(services, options)),
    exportToDirectory: () =>
      job.startExport(async options =>
        exportArchiveToDirectory(services, await job.pickDirectory(), options),
      ),
  };
}
