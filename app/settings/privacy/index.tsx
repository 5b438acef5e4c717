import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import RowText from '@/components/common/RowText';
import ScrollScreen from '@/components/common/ScrollScreen';
import {PRIVACY_SECTIONS, PRIVACY_SUMMARY} from '@/constants/privacy';

export default function PrivacyRoute() {
  return (
    <ScrollScreen title="Privacy">
      <AppText tone="soft">{PRIVACY_SUMMARY}</AppText>
      {Object.entries(PRIVACY_SECTIONS).map(([title, entries]) => (
        <Card key={title} label={title}>
          {Object.entries(entries).map(([label, description]) => (
            <View key={label} accessible tabIndex={0} className="flex-row py-3">
              <RowText label={label} description={description} />
            </View>
          ))}
        </Card>
      ))}
    </ScrollScreen>
  );
}
