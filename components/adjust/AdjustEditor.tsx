import {ScrollView, View} from 'react-native';

import LookPicker from '@/components/capture/LookPicker';
import ToastSlot from '@/components/common/ToastSlot';
import OriginalDownload from '@/components/sync/OriginalDownload';
import {useAdjustments} from '@/hooks/adjust/useAdjustments';
import {useAlignmentGrid} from '@/hooks/adjust/useAlignmentGrid';
import {useAutoStraighten} from '@/hooks/adjust/useAutoStraighten';
import {usePreviewSource} from '@/hooks/adjust/usePreviewSource';
import {useWindowShape} from '@/hooks/useWindowShape';
import type {Edits, Item} from '@/services/records/records';

import AdjustHeader from './AdjustHeader';
import AdjustPreview from './AdjustPreview';
import AutoRow from './AutoRow';
import BusyCover from './BusyCover';
import CropControls from './CropControls';
import PreviewError from './PreviewError';
import StraightenSliders from './StraightenSliders';

type Props = {item: Item};

export default function AdjustEditor({item}: Props) {
  const {isLandscape} = useWindowShape();
  const {source, error, isWaitingForSync, retry} = usePreviewSource(item);
  const {look, edits, setEdits, ...editor} = useAdjustments(item);
  const {isGridShown, showGrid, setIsSliding} = useAlignmentGrid();
  const auto = useAutoStraighten(item, edits, straightenPicture);

  function straightenPicture(nextEdits: Edits) {
    setEdits(nextEdits);
    showGrid();
  }

  return (
    <View className="flex-1">
      <AdjustHeader
        disabled={!source || editor.isSaving || auto.isRunning}
        hasChanges={editor.hasChanges && !editor.isSaving}
        onSave={editor.saveAdjustments}
        onRevert={editor.canRevert ? editor.revertToOriginal : undefined}
      />
      <View className={`flex-1 ${isLandscape ? 'flex-row' : 'flex-col'}`}>
        {isWaitingForSync && (
          <View className="flex-1 justify-center">
            <OriginalDownload itemId={item.id} />
          </View>
        )}
        {error && <PreviewError error={error} onRetry={retry} />}
        {source && (
          <>
            <AdjustPreview
              source={source}
              look={look}
              edits={edits}
              isGridShown={isGridShown}
              onCropChange={crop => setEdits({...edits, crop})}
            />
            {!isLandscape && <ToastSlot />}
            <ScrollView
              alwaysBounceVertical={false}
              className={`grow-0 ${isLandscape ? 'w-[390px] max-w-[55%]' : 'max-h-[55%]'}`}
              contentContainerClassName="w-full max-w-[480px] grow justify-center gap-1 self-center pb-3"
            >
              <AutoRow
                outcome={auto.outcome}
                isRunning={auto.isRunning}
                onPress={auto.startAuto}
              />
              <StraightenSliders
                source={source}
                edits={edits}
                onChange={straightenPicture}
                onSlidingChange={setIsSliding}
              />
              <CropControls source={source} edits={edits} onChange={setEdits} />
              <LookPicker look={look} onChange={editor.setLook} />
            </ScrollView>
          </>
        )}
        {!source && !error && !isWaitingForSync && (
          <BusyCover label="Opening" />
        )}
        {/* Auto's result would overwrite a change made while it runs. */}
        {auto.isRunning && (
          <View collapsable={false} className="absolute inset-0" />
        )}
        {editor.isSaving && <BusyCover label="Saving" />}
      </View>
    </View>
  );
}
