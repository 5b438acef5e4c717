import {useExportJob} from '@/hooks/export/useExportJob';
import {useServices} from '@/hooks/useServices';
import {
  exportArchiveToDirectory,
  shareArchiveAsZip,
} from '@/services/backup/exportEverything';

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
