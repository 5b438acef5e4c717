import {useState} from 'react';

import Chip from '@/components/common/Chip';
import ChipGroup from '@/components/common/ChipGroup';
import IconButton from '@/components/common/IconButton';
import Sheet from '@/components/common/Sheet';
import type {GridListHandle} from '@/hooks/browse/gridGeometry';
import type {YearStart} from '@/services/browse/gridRows';

const LABEL = 'Jump to year';

type Props = {
  list: GridListHandle | null;
  yearStarts: YearStart[];
  onOpen: () => void;
};

/** Does what the year scrubber does, without a drag. */
export default function YearJumpButton({list, yearStarts, onOpen}: Props) {
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    onOpen();
    setIsOpen(true);
  }

  function jumpToRow(index: number) {
    setIsOpen(false);
    // One point further, so that the header at `index` is the sticky one.
    void list?.scrollToIndex({index, viewOffset: 1, animated: false});
  }

  return (
    <>
      <IconButton
        label={LABEL}
        icon="calendar-outline"
        tone="soft"
        onPress={openSheet}
      />
      {isOpen && (
        <Sheet
          title={LABEL}
          closeLabel="Cancel"
          onClose={() => setIsOpen(false)}
        >
          <ChipGroup>
            {yearStarts.map(({year, rowIndex}) => (
              <Chip
                key={year}
                label={year}
                onPress={() => jumpToRow(rowIndex)}
              />
            ))}
          </ChipGroup>
        </Sheet>
      )}
    </>
  );
}
