import {View} from 'react-native';

import Card from '@/components/common/Card';
import RowText from '@/components/common/RowText';
import type {Term} from '@/constants/vocabulary';

type Props = {label: string; terms: Term[]};

/** Each term above the other words that find it. */
export default function TermCard({label, terms}: Props) {
  return (
    <Card label={label}>
      {terms.map(term => (
        <View key={term.id} accessible className="flex-row py-2.5">
          <RowText label={term.label} description={term.aliases.join(', ')} />
        </View>
      ))}
    </Card>
  );
}
