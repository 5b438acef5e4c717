import Button from '@/components/common/Button';
import Sheet from '@/components/common/Sheet';
import {useMakeBoard} from '@/hooks/boards/useMakeBoard';

import DestinationRow from './DestinationRow';
import OverflowDialog from './OverflowDialog';

type Props = {
  itemIds: string[];
  onClose: () => void;
  /** Called once the items are on a Board. */
  onDone?: () => void;
};

/** Adds to a Board without leaving the screen. Only a new Board is opened. */
export default function AddToBoardSheet({itemIds, onClose, onDone}: Props) {
  const flow = useMakeBoard(itemIds, () => {
    onClose();
    onDone?.();
  });

  if (flow.prompt === 'overflow') {
    return (
      <OverflowDialog
        itemIds={itemIds}
        onCreate={flow.createBoards}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="Add to Board" closeLabel="Cancel" onClose={onClose}>
      <Button
        label="New Board"
        icon="add"
        variant="secondary"
        onPress={flow.startNewBoard}
      />
      {flow.boards.map(board => (
        <DestinationRow
          key={board.id}
          board={board}
          itemIds={itemIds}
          onAdded={flow.confirmAddition}
        />
      ))}
    </Sheet>
  );
}
