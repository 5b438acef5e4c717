import SwitchRow from '@/components/common/SwitchRow';
import {useSyncActions} from '@/hooks/sync/useSyncActions';

export const ON_DEMAND_LABEL = 'Download originals when needed';

type Props = {value: boolean};

export default function OnDemandSwitch({value}: Props) {
  const {savePreferences} = useSyncActions();
  return (
    <SwitchRow
      label={ON_DEMAND_LABEL}
      description={
        value
          ? 'Thumbnails always come. An original comes when you view, share or print it.'
          : 'This device keeps every original.'
      }
      value={value}
      onChange={downloadsOnDemand => savePreferences({downloadsOnDemand})}
    />
  );
}
