import {View} from 'react-native';

import BatchProgressDialog from '@/components/bulkEdit/BatchProgressDialog';
import AppText from '@/components/common/AppText';
import BarTextScope from '@/components/common/BarTextScope';
import Button from '@/components/common/Button';
import {countTargets} from '@/hooks/trash/trashTargets';
import type {TrashState} from '@/hooks/trash/useTrash';
import {formatNumber} from '@/utils/format';

import PurgeDialog from './PurgeDialog';

type Props = {trash: TrashState};

export default function TrashActions({trash}: Props) {
  const {selectedCount, targetsToDelete} = trash;
  const hasSelection = selectedCount > 0;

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
            ? `${formatNumber(selectedCount)} selected`
            : 'Tap to choose only some'}
        </AppText>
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
      </BarTextScope>
      {targetsToDelete && (
        <PurgeDialog
          counts={countTargets(targetsToDelete)}
          onConfirm={() => trash.confirmDelete(targetsToDelete)}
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
