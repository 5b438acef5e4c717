import IconButton from '@/components/common/IconButton';
import {useSelectionExport} from '@/hooks/export/useSelectionExport';
import type {Item} from '@/services/records/records';

import ExportDialogs from './ExportDialogs';

type Props = {item: Item};

export default function ShareButton({item}: Props) {
  const {job, shareSingleItem} = useSelectionExport([item.id]);
  return (
    <>
      <IconButton
        label="Share"
        icon="share-outline"
        disabled={job.isRunning}
        onPress={shareSingleItem}
      />
      <ExportDialogs job={job} isSingleItem />
    </>
  );
}
