import {useIsFocused} from 'expo-router';

import Sheet from '@/components/common/Sheet';
import TagButtons from '@/components/filing/TagButtons';
import {useActiveItem} from '@/hooks/capture/useActiveItem';
import {useCameraStore} from '@/store/cameraStore';
import {useQuickFileStore} from '@/store/quickFileStore';

import QuickFileSheet from './QuickFileSheet';

/** Quick File and "Add more" for the last shot. */
export default function ShotSheets() {
  const isFocused = useIsFocused();
  const itemId = useCameraStore(state => state.lastShotId);
  const item = useActiveItem(itemId);
  const stage = useQuickFileStore(state => state.stage);
  const setStage = useQuickFileStore(state => state.setStage);

  if (!isFocused || itemId === null) return null;
  if (stage === 'sheet') return <QuickFileSheet key={itemId} itemId={itemId} />;
  if (stage !== 'addMore' || !item) return null;
  return (
    <Sheet title="Add more" onClose={() => setStage('banner')}>
      <TagButtons item={item} />
    </Sheet>
  );
}
