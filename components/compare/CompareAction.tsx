import {useState} from 'react';

import Button from '@/components/common/Button';

import CompareOverlay from './CompareOverlay';

const MIN_ITEM_COUNT = 2;
const MAX_ITEM_COUNT = 4;

type Props = {itemIds: string[]};

/** Shows only while two to four references are selected. */
export default function CompareAction({itemIds}: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const canCompare =
    itemIds.length >= MIN_ITEM_COUNT && itemIds.length <= MAX_ITEM_COUNT;
  return (
    <>
      {canCompare && (
        <Button
          label="Compare"
          variant="link"
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <CompareOverlay itemIds={itemIds} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
