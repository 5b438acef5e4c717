import LinkRow from '@/components/common/LinkRow';
import {useRestoreFromSync} from '@/hooks/sync/useRestoreFromSync';
import type {SyncProvider} from '@/services/capabilities/sync';

import {PROVIDER_TEXT} from './providerText';

type Props = {provider: SyncProvider};

export default function RestoreFromSyncRow({provider}: Props) {
  const startRestore = useRestoreFromSync(provider);
  return (
    <LinkRow
      label={PROVIDER_TEXT[provider.kind].name}
      description="Brings back what another device synced, and keeps syncing."
      onPress={startRestore}
    />
  );
}
