import {useState} from 'react';

import {showToast} from '@/hooks/feedback';
import {useJob} from '@/hooks/useJob';
import {useServices} from '@/hooks/useServices';
import {isDamageError} from '@/services/archive/databaseDamage';
import {checkArchive, type CheckSummary} from '@/services/storage/checkArchive';
import {mergeIdenticalItems} from '@/services/storage/identicalItems';
import {reportDamage} from '@/store/damageStore';
import {useMediaStore} from '@/store/mediaStore';
import {formatCount} from '@/utils/format';

export function useArchiveCheck(onChecked: () => void) {
  const services = useServices();
  const checkJob = useJob();
  const mergeJob = useJob();
  const [summary, setSummary] = useState<CheckSummary | null>(null);

  function startCheck() {
    checkJob.startJob('The check did not finish', async options => {
      try {
        setSummary(await checkArchive(services, options));
        useMediaStore.getState().incrementRevision();
        onChecked();
      } catch (error) {
        if (!isDamageError(error)) throw error;
        reportDamage();
      }
    });
  }

  function mergeIdentical() {
    const groups = summary?.identicalGroups ?? [];
    setSummary(null);
    mergeJob.startJob('Not everything was merged', async options => {
      const count = await mergeIdenticalItems(
        services.archive,
        groups,
        options,
      );
      showToast(
        `Merged. ${formatCount(count, 'duplicate')} moved to Recently deleted.`,
      );
    });
  }

  return {
    checkJob,
    mergeJob,
    summary,
    startCheck,
    mergeIdentical,
    closeSummary: () => setSummary(null),
  };
}
