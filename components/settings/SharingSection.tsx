import Card from '@/components/common/Card';
import SwitchRow from '@/components/common/SwitchRow';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {useSharingStore} from '@/store/sharingStore';

function describeSharing(shareLocation: boolean, isPlaceEnabled: boolean) {
  if (!shareLocation)
    return 'Exported photos leave without coordinates or place names.';
  return isPlaceEnabled
    ? 'Exported photos carry their coordinates and place names.'
    : 'Place is switched off below, so photos still leave without it.';
}

export default function SharingSection() {
  const shareLocation = useSharingStore(state => state.shareLocation);
  const setShareLocation = useSharingStore(state => state.setShareLocation);
  const {isFieldEnabled} = useEnabledFields();

  return (
    <Card label="Sharing">
      <SwitchRow
        label="Keep location when sharing"
        description={describeSharing(shareLocation, isFieldEnabled('place'))}
        value={shareLocation}
        onChange={setShareLocation}
      />
    </Card>
  );
}
