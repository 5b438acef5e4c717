import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import RowText from '@/components/common/RowText';
import {useSyncActions} from '@/hooks/sync/useSyncActions';

import {PROVIDER_TEXT} from './providerText';

const BENEFITS = [
  {
    icon: 'tablet-landscape-outline',
    label: 'One archive everywhere',
    description: 'References, projects and Boards on your phone and tablet.',
  },
  {
    icon: 'refresh-outline',
    label: 'A new phone gets it all back',
    description: 'Originals too, exactly as you took them.',
  },
  {
    icon: 'layers-outline',
    label: 'Joining loses nothing',
    description: 'An archive that is already there is merged with this one.',
  },
] as const;

export default function SyncSetup() {
  const {providerKind, isBusy, connectSync} = useSyncActions();
  const text = PROVIDER_TEXT[providerKind];

  return (
    <>
      <AppText tone="soft">{text.introduction}</AppText>
      <Card>
        {BENEFITS.map(({icon, label, description}) => (
          <View key={label} className="flex-row items-center gap-3 py-3">
            <Icon name={icon} size={24} />
            <RowText label={label} description={description} />
          </View>
        ))}
      </Card>
      <Button
        label={text.connectLabel}
        disabled={isBusy}
        onPress={() => connectSync()}
      />
      <AppText variant="note" tone="soft">
        {text.joiningAdvice}
      </AppText>
    </>
  );
}
