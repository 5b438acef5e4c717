import BarButton from '@/components/common/BarButton';
import Button from '@/components/common/Button';
import SectionLabel from '@/components/common/SectionLabel';
import Sheet from '@/components/common/Sheet';
import type {SelectionActionProps} from '@/components/selection/actionProps';
import {useMakeBoard} from '@/hooks/boards/useMakeBoard';

import DestinationRow from './DestinationRow';
import OverflowDialog from './OverflowDialog';

export default function MakeBoardAction({
  itemIds,
  onDone,
}: SelectionActionProps) {
  const flow = useMakeBoard(itemIds, onDone);

  return (
    <>
      <BarButton
        label="Make Board"
        icon="albums-outline"
        disabled={itemIds.length === 0}
        onPress={flow.startFlow}
      />
      {flow.prompt === 'destination' && (
        <Sheet
          title="Make Board"
          closeLabel="Cancel"
          onClose={flow.closePrompt}
        >
          <Button
            label="New Board"
            icon="add"
            onPress={flow.startNewBoard}
            className="mb-2"
          />
          <SectionLabel>Or add to a Board</SectionLabel>
          {flow.boards.map(board => (
            <DestinationRow
              key={board.id}
              board={board}
              itemIds={itemIds}
              onAdded={flow.openBoard}
            />
          ))}
        </Sheet>
      )}
      {flow.prompt === 'overflow' && (
        <OverflowDialog
          itemIds={itemIds}
          onCreate={flow.createBoards}
          onClose={flow.closePrompt}
        />
      )}
    </>
  );
}
