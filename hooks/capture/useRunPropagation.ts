import {useEffect} from 'react';

import {runAction} from '@/hooks/feedback';
import {subscribeToChanges, type Archive} from '@/services/archive/archive';
import {propagateEdit} from '@/services/intake/capture/keptRun';
import {hasRunEnded} from '@/services/intake/capture/runs';
import {filterChanges} from '@/services/records/records';
import {useQuickFileStore} from '@/store/quickFileStore';

/** While a run lasts, an edit of its kept shot on any screen reaches the rest. */
export function useRunPropagation(archive: Archive): void {
  useEffect(
    () =>
      subscribeToChanges(archive, (changes, origin) => {
        const {run} = useQuickFileStore.getState();
        if (origin !== 'user' || !run) return;
        if (hasRunEnded(run, archive.getTime(), null)) return;
        const {previous, next} =
          filterChanges(changes, 'item').find(
            change => change.next.id === run.keptId,
          ) ?? {};
        if (!previous || !next) return;
        runAction('The other shots of this run were not changed', () =>
          propagateEdit(archive, run.shotIds, previous, next),
        );
      }),
    [archive],
  );
}
