import {View} from 'react-native';

import ToastSlot from '@/components/common/ToastSlot';
import {useActiveItem} from '@/hooks/capture/useActiveItem';
import {useOpenSettings} from '@/hooks/capture/useOpenSettings';
import {useRun} from '@/hooks/capture/useRun';
import {formatRepeatedFiling} from '@/services/intake/capture/sameAsLast';
import {useCameraStore} from '@/store/cameraStore';
import {useQuickFileStore} from '@/store/quickFileStore';

import ExposureControl from './ExposureControl';
import ProjectChip from './ProjectChip';
import ShotBanner from './ShotBanner';
import ViewfinderChip from './ViewfinderChip';

type Props = {frameHeight: number; isTakingPhoto: boolean; isSilent: boolean};

/** The chips and the banner that float over the viewfinder. */
export default function ViewfinderChrome({
  frameHeight,
  isTakingPhoto,
  isSilent,
}: Props) {
  const {run, endRun} = useRun();
  const openSettings = useOpenSettings();
  const lastShot = useActiveItem(useCameraStore(state => state.lastShotId));
  const hasBanner = useQuickFileStore(
    ({stage}) => stage === 'banner' || stage === 'addMore',
  );

  return (
    <View
      pointerEvents="box-none"
      className="flex-1 px-3 pt-1.5"
      style={{maxHeight: frameHeight}}
    >
      <View pointerEvents="box-none" className="flex-row items-start gap-2">
        <View pointerEvents="box-none" className="flex-1 items-start">
          <ProjectChip renderChip={props => <ViewfinderChip {...props} />} />
          {run && (
            <ViewfinderChip
              label={`Keeping ${formatRepeatedFiling(run.filing)}`}
              icon="repeat-outline"
              trailingIcon="close"
              onPress={endRun}
            />
          )}
          {isSilent && (
            <ViewfinderChip
              label="No sound: microphone is off"
              icon="mic-off-outline"
              trailingIcon="chevron-forward"
              onPress={openSettings}
            />
          )}
        </View>
        <ExposureControl />
      </View>
      <View pointerEvents="box-none" className="-mx-3">
        <ToastSlot />
      </View>
      {/* Until a shot is saved, the banner's buttons would edit the one before it. */}
      {hasBanner && !isTakingPhoto && lastShot && (
        <View
          pointerEvents="box-none"
          className="flex-1 items-center justify-end pb-3"
        >
          <ShotBanner item={lastShot} />
        </View>
      )}
    </View>
  );
}
