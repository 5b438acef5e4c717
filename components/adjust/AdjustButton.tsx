import {router} from 'expo-router';

import Button from '@/components/common/Button';
import type {Item} from '@/services/records/records';

type Props = {item: Item};

export default function AdjustButton({item}: Props) {
  return (
    <Button
      label="Adjust"
      icon="crop-outline"
      variant="compact"
      onPress={() => router.navigate(`/adjust/${item.id}`)}
    />
  );
}
