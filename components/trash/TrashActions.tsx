import {View} from 'react-native';

import BatchProgressDialog from '@/components/bulkEdit/BatchProgressDialog';
import AppText from '@/components/common/AppText';
import BarTextScope from '@/components/common/BarTextScope';
import Button from '@/components/common/Button';
import DoubleTapGuard from '@/components/filing/DoubleTapGuard';
import type {TrashState} from '@/hooks/trash/useTrash';
import {formatNumber} from '@/utils/format';

import DeleteDialog from './DeleteDialog';

type Props = {trash: TrashState};

export default function TrashActions({trash}: Props) {
  const {selectedIds, idsToDelete} = trash;
  const hasSelection = selectedIds.length > 0;

  return (
    <View className="w-full max-w-[560px] gap-2 self-center px-5 py-3">
      <BarTextScope>
        <AppText
          role="status"
          variant="note"
          tone="soft"
          className="text-center"
        >
          {hasSelection
            ? `${formatNumber(selectedIds.length)} selected`
            : 'Tap references to choose only some'}
        </AppText>
        <DoubleTapGuard key={String(hasSelection)}>
          <View className="flex-row gap-2">
            <Button
              label={hasSelection ? 'Delete now' : 'Delete all'}
              variant="secondary"
              onPress={trash.requestDelete}
              className="flex-1"
            />
            <Button
              label={hasSelection ? 'Restore' : 'Restore all'}
              onPress={trash.restoreTargets}
              className="flex-1"
            />
          </View>
        </DoubleTapGuard>
      </BarTextScope>
      {idsToDelete && (
        <DeleteDialog
          isPermanent
          itemCount={idsToDelete.length}
          onConfirm={() => trash.confirmDelete(idsToDelete)}
          onClose={trash.closeDeleteDialog}
        />
      )}
      <BatchProgressDialog
        title="Updating Recently deleted"
        progress={trash.progress}
        onCancel={trash.cancelJob}
      />
    </View>
  );
}
