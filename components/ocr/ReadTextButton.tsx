import {useState} from 'react';

import Button from '@/components/common/Button';
import type {Item} from '@/services/records/records';

import ReadTextSheet from './ReadTextSheet';

type Props = {item: Item};

export default function ReadTextButton({item}: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Read text"
        icon="scan-outline"
        variant="compact"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReadTextSheet
          sourceItemId={item.id}
          initialTargetId={item.id}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
