import Dialog from '@/components/common/Dialog';
import {MAX_BOARD_ITEMS} from '@/constants/boardFormats';
import {countRequiredBoards} from '@/services/boards/itemOrder';
import {formatNumber} from '@/utils/format';

/** Select all on a large archive must not make a thousand Boards. */
const MAX_BOARD_COUNT = 20;

type Props = {
  itemIds: string[];
  onCreate: (itemIds: string[]) => void;
  onClose: () => void;
};

export default function OverflowDialog({itemIds, onCreate, onClose}: Props) {
  const splitIds = itemIds.slice(0, MAX_BOARD_COUNT * MAX_BOARD_ITEMS);
  const boardCount = countRequiredBoards(splitIds.length);
  const subject =
    splitIds.length < itemIds.length
      ? `the first ${splitIds.length}`
      : 'them all';

  return (
    <Dialog
      title={`A Board holds up to ${MAX_BOARD_ITEMS} photos`}
      message={`You selected ${formatNumber(itemIds.length)}. Use the first ${MAX_BOARD_ITEMS}, or spread ${subject} over ${boardCount} Boards.`}
      actions={[
        {
          label: `Use the first ${MAX_BOARD_ITEMS}`,
          onPress: () => onCreate(itemIds.slice(0, MAX_BOARD_ITEMS)),
        },
        {
          label: `Make ${boardCount} Boards`,
          variant: 'secondary',
          onPress: () => onCreate(splitIds),
        },
      ]}
      onClose={onClose}
    />
  );
}
