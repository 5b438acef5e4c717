import Card from '@/components/common/Card';
import LinkRow from '@/components/common/LinkRow';
import SwitchRow from '@/components/common/SwitchRow';
import {runAction, showToast} from '@/hooks/feedback';
import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {useServices} from '@/hooks/useServices';
import {
  clearAddressAnswers,
  countAddressAnswers,
} from '@/services/export/location/addressAnswers';
import {useSharingStore} from '@/store/sharingStore';
import {formatCount} from '@/utils/format';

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
  const {archive} = useServices();
  const {data: answerCount = 0} = useArchiveQuery(
    ['addressAnswerCount'],
    ({db}) => countAddressAnswers(db),
  );

  const clearAnswers = () =>
    runAction('Your answers were not cleared', async () => {
      await clearAddressAnswers(archive);
      showToast('Spolia will ask again');
    });

  return (
    <Card label="Sharing">
      <SwitchRow
        label="Keep location when sharing"
        description={describeSharing(shareLocation, isFieldEnabled('place'))}
        value={shareLocation}
        onChange={setShareLocation}
      />
      {answerCount > 0 && (
        <LinkRow
          label="Ask about addresses again"
          description={`Forgets ${formatCount(answerCount, 'answer')} about what may go out.`}
          icon="refresh-outline"
          onPress={clearAnswers}
        />
      )}
    </Card>
  );
}
