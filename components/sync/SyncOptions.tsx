import union from 'lodash/union';
import {useState} from 'react';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import Dialog from '@/components/common/Dialog';
import LinkRow from '@/components/common/LinkRow';
import SwitchRow from '@/components/common/SwitchRow';
import {useSyncActions} from '@/hooks/sync/useSyncActions';
import {useSyncStatus} from '@/hooks/sync/useSyncStatus';
import {useServices} from '@/hooks/useServices';
import type {SyncSettings} from '@/services/sync/syncSettings';

import OnDemandSwitch from './OnDemandSwitch';
import {PROVIDER_TEXT} from './providerText';
import SyncFixButton from './SyncFixButton';
import SyncStatusText from './SyncStatusText';

type Props = {locationName: string; settings: SyncSettings};

export default function SyncOptions({locationName, settings}: Props) {
  const {allowsMobileData, downloadsOnDemand} = settings;
  const {syncProviders} = useServices().device;
  const {requestSync, fix, ...status} = useSyncStatus();
  const actions = useSyncActions();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDisconnect() {
    setIsConfirming(false);
    actions.disconnectSync();
  }

  return (
    <>
      <Card>
        <View>
          <SyncStatusText {...status} />
          {fix && <SyncFixButton fix={fix} />}
        </View>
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
        <OnDemandSwitch value={downloadsOnDemand} />
      </Card>
      <Card label="Storage">
        {union([actions.provider], syncProviders).map(provider => {
          const {changeLabel, connectLabel, devices} =
            PROVIDER_TEXT[provider.kind];
          const isInUse = provider === actions.provider;
          return (
            <LinkRow
              key={provider.kind}
              label={isInUse ? changeLabel : connectLabel}
              description={
                isInUse
                  ? `Syncing through “${locationName}”. ${devices}`
                  : devices
              }
              disabled={actions.isBusy}
              onPress={() => actions.connectSync(provider)}
            />
          );
        })}
        <LinkRow
          label="Disconnect"
          disabled={actions.isBusy}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      {downloadsOnDemand && (
        <AppText variant="note" tone="soft">
          Originals that you have not downloaded stay in “{locationName}”.
          Download them all before you change to another folder.
        </AppText>
      )}
      {isConfirming && (
        <Dialog
          title="Disconnect sync?"
          message={`Nothing is deleted, here or in “${locationName}”. New references and edits stay on this device only, and ${downloadsOnDemand ? 'originals that you have not downloaded cannot be opened' : 'pictures that have not arrived yet keep waiting'}.`}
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
