import LinkRow from '@/components/common/LinkRow';
import {useRestoreFromSync} from '@/hooks/sync/useRestoreFromSync';

import {PROVIDER_TEXT} from './providerText';

export default function RestoreFromSyncRow() {
  const {providerKind, startRestore} = useRestoreFromSync();
  return (
    <LinkRow
      label={PROVIDER_TEXT[providerKind].restoreLabel}
      description="Brings back what another device synced, and keeps syncing."
      onPress={startRestore}
    />
  );
}
