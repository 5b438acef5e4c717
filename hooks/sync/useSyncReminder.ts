import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {countItems} from '@/services/search/groupCounts';
import {describeLocalOnly} from '@/services/sync/statusText';
import {useSyncStore} from '@/store/syncStore';

import {useSyncActions} from './useSyncActions';

const MIN_REFERENCE_COUNT = 10;

/** Null unless Browse should say that the archive is only on this device. */
export function useSyncReminder() {
  const {savePreferences} = useSyncActions();
  const isDue = useSyncStore(
    state => state.settings?.isReminderDismissed === false,
  );
  const {data: referenceCount = 0} = useArchiveQuery(
    ['syncReminder'],
    ({db}) => countItems(db, {}),
    {enabled: isDue},
  );
  if (!isDue || referenceCount < MIN_REFERENCE_COUNT) return null;

  return {
    message: describeLocalOnly(referenceCount),
    dismissReminder: () => savePreferences({isReminderDismissed: true}),
  };
}
