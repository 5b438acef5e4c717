import Button from '@/components/common/Button';
import {useSyncActions} from '@/hooks/sync/useSyncActions';
import type {SyncFix} from '@/services/sync/statusText';

import {ON_DEMAND_LABEL} from './OnDemandSwitch';
import {PROVIDER_TEXT} from './providerText';

type Props = {fix: SyncFix};

/** Ends a pause that Retry alone would not. */
export default function SyncFixButton({fix}: Props) {
  const {provider, isBusy, connectSync, savePreferences} = useSyncActions();
  const action =
    fix === 'reconnect'
      ? {
          label: PROVIDER_TEXT[provider.kind].reconnectLabel,
          onPress: () => connectSync(provider),
        }
      : {
          label: ON_DEMAND_LABEL,
          onPress: () => savePreferences({downloadsOnDemand: true}),
        };
  return <Button {...action} disabled={isBusy} className="mb-4" />;
}
