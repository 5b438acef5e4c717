import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import RowText from '@/components/common/RowText';
import {useSyncActions} from '@/hooks/sync/useSyncActions';
import {useServices} from '@/hooks/useServices';

import OnDemandSwitch from './OnDemandSwitch';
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

type Props = {downloadsOnDemand: boolean};

export default function SyncSetup({downloadsOnDemand}: Props) {
  const {isBusy, connectSync} = useSyncActions();
  const {syncProviders} = useServices().device;

  return (
    <>
      <AppText tone="soft">
        Spolia syncs through your own storage. There is no Spolia account or
        server.
      </AppText>
      <Card>
        {BENEFITS.map(({icon, label, description}) => (
          <View key={label} className="flex-row items-center gap-3 py-3">
            <Icon name={icon} size={24} />
            <RowText label={label} description={description} />
          </View>
        ))}
      </Card>
      <Card>
        <OnDemandSwitch value={downloadsOnDemand} />
      </Card>
      {syncProviders.map((provider, index) => {
        const text = PROVIDER_TEXT[provider.kind];
        return (
          <Card key={provider.kind} label={text.name}>
            <View className="gap-1 py-4">
              <AppText variant="strong">{text.devices}</AppText>
              <AppText variant="note" tone="soft">
                {text.joiningAdvice}
              </AppText>
              <Button
                label={text.connectLabel}
                variant={index === 0 ? 'primary' : 'secondary'}
                disabled={isBusy}
                onPress={() => connectSync(provider)}
                className="mt-3"
              />
            </View>
          </Card>
        );
      })}
    </>
  );
}
