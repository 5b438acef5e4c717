import AddToBoardSheet from '@/components/boards/AddToBoardSheet';
import BatchProgressDialog from '@/components/bulkEdit/BatchProgressDialog';
import DatePage from '@/components/bulkEdit/DatePage';
import PositionSheet from '@/components/bulkEdit/PositionSheet';
import IconButton from '@/components/common/IconButton';
import LinkRow from '@/components/common/LinkRow';
import ProgressDialog from '@/components/common/ProgressDialog';
import RowList from '@/components/common/RowList';
import Sheet from '@/components/common/Sheet';
import CompareOverlay from '@/components/compare/CompareOverlay';
import ExportDialogs from '@/components/export/ExportDialogs';
import {useStraightenSelection} from '@/hooks/adjust/useStraightenSelection';
import {useBulkActions} from '@/hooks/bulkEdit/useBulkActions';
import {useSelectionExport} from '@/hooks/export/useSelectionExport';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {formatCount} from '@/utils/format';

import type {SelectionActionProps} from './actionProps';

const MAX_COMPARED_COUNT = 4;

type Action = 'menu' | 'board' | 'compare' | 'date' | 'position';

/** The actions that are too rare for a button in the bar. */
export default function MoreActions({itemIds, onDone}: SelectionActionProps) {
  const {isFieldEnabled} = useEnabledFields();
  const {action, setAction, closeAction, getFormProps, progressProps} =
    useBulkActions<Action>(itemIds);
  const {startStraightening, dialogProps} = useStraightenSelection(
    itemIds,
    onDone,
  );
  const {job, saveToLibrary} = useSelectionExport(itemIds, onDone);

  const canCompare = itemIds.length > 1 && itemIds.length <= MAX_COMPARED_COUNT;

  function closeAndRun(startJob: () => void) {
    closeAction();
    startJob();
  }

  return (
    <>
      <IconButton
        label="More"
        icon="ellipsis-horizontal"
        disabled={itemIds.length === 0}
        onPress={() => setAction('menu')}
      />
      {action === 'menu' && (
        <Sheet
          title={formatCount(itemIds.length, 'reference')}
          closeLabel="Cancel"
          onClose={closeAction}
        >
          <RowList>
            <LinkRow
              label="Add to Board"
              icon="albums-outline"
              onPress={() => setAction('board')}
            />
            <LinkRow
              label="Compare"
              icon="git-compare-outline"
              description={
                canCompare ? undefined : 'Select two to four references.'
              }
              disabled={!canCompare}
              onPress={() => setAction('compare')}
            />
            <LinkRow
              label="Straighten"
              icon="color-wand-outline"
              onPress={() => closeAndRun(startStraightening)}
            />
            <LinkRow
              label="Correct the date"
              icon="calendar-outline"
              onPress={() => setAction('date')}
            />
            {isFieldEnabled('place') && (
              <LinkRow
                label="Correct the position"
                icon="location-outline"
                onPress={() => setAction('position')}
              />
            )}
            <LinkRow
              label="Save to Photos"
              icon="download-outline"
              onPress={() => closeAndRun(saveToLibrary)}
            />
          </RowList>
        </Sheet>
      )}
      {action === 'board' && (
        <AddToBoardSheet
          itemIds={itemIds}
          onClose={closeAction}
          onDone={onDone}
        />
      )}
      {action === 'compare' && (
        <CompareOverlay itemIds={itemIds} onClose={closeAction} />
      )}
      {action === 'date' && <DatePage {...getFormProps('Redated')} />}
      {action === 'position' && <PositionSheet {...getFormProps('Moved')} />}
      <ExportDialogs job={job} isSingleItem={itemIds.length === 1} />
      <BatchProgressDialog {...progressProps} />
      {dialogProps && <ProgressDialog {...dialogProps} />}
    </>
  );
}
