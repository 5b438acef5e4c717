import {useState} from 'react';

import Card from '@/components/common/Card';
import Dialog from '@/components/common/Dialog';
import LinkRow from '@/components/common/LinkRow';
import SwitchRow from '@/components/common/SwitchRow';
import {useSyncActions} from '@/hooks/sync/useSyncActions';
import {useSyncStatus} from '@/hooks/sync/useSyncStatus';

import {PROVIDER_TEXT} from './providerText';
import SyncStatusText from './SyncStatusText';

type Props = {locationName: string; allowsMobileData: boolean};

export default function SyncOptions({locationName, allowsMobileData}: Props) {
  const {requestSync, ...status} = useSyncStatus();
  const actions = useSyncActions();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDisconnect() {
    setIsConfirming(false);
    actions.disconnectSync();
  }

  return (
    <>
      <Card>
        <SyncStatusText {...status} />
        <LinkRow
          label={status.state === 'paused' ? 'Retry' : 'Sync now'}
          icon="refresh-outline"
          onPress={requestSync}
        />
      </Card>
      <Card label="Network">
        <SwitchRow
          label="Use mobile data"
          description={
            allowsMobileData
              ? 'Originals sync on any connection.'
              : 'Originals wait for Wi-Fi, and new references with them. Edits sync on any connection.'
          }
          value={allowsMobileData}
          onChange={value => actions.savePreferences({allowsMobileData: value})}
        />
      </Card>
      <Card label="Storage">
        <LinkRow
          label={PROVIDER_TEXT[actions.providerKind].changeLabel}
          description={`Syncing through “${locationName}”.`}
          disabled={actions.isBusy}
          onPress={() => actions.connectSync()}
        />
        <LinkRow
          label="Disconnect"
          disabled={actions.isBusy}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      {isConfirming && (
        <Dialog
          title="Disconnect sync?"
          message={`Nothing is deleted, here or in “${locationName}”. New references and edits stay on this device only, and pictures that have not arrived yet keep waiting.`}
          actions={[
            {
              label: 'Disconnect',
              variant: 'danger',
              onPress: confirmDisconnect,
            },
          ]}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
