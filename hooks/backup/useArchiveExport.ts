import {useExportJob} from '@/hooks/export/useExportJob';
import {usePrompt} from '@/hooks/usePrompt';
import {useServices} from '@/hooks/useServices';
import {
  exportArchiveToDirectory,
  shareArchiveAsZip,
} from '@/services/backup/exportEverything';
import type {SkippedItem} from '@/services/export/skippedItems';

export function useArchiveExport() {
  const services = useServices();
  const job = useExportJob();
  const {prompt, askUser: confirmSkipped} = usePrompt<SkippedItem[]>();

  return {
    job,
    prompt,
    shareZip: () =>
      job.startExport(options =>
        shareArchiveAsZip(services, {...options, confirmSkipped}),
      ),
    exportToDirectory: () =>
      job.startExport(async options =>
        exportArchiveToDirectory(services, await job.pickDirectory(), {
          ...options,
          confirmSkipped,
        }),
      ),
  };
}
