import {ScrollView, View} from 'react-native';

import LookPicker from '@/components/capture/LookPicker';
import Button from '@/components/common/Button';
import EmptyState from '@/components/common/EmptyState';
import {useAdjustments} from '@/hooks/adjust/useAdjustments';
import {usePreviewSource} from '@/hooks/adjust/usePreviewSource';
import {useWindowShape} from '@/hooks/useWindowShape';
import {setPerspective} from '@/services/pictures/edits';
import type {Item} from '@/services/records/records';
import {describeError} from '@/utils/errors';

import AdjustHeader from './AdjustHeader';
import AdjustPreview from './AdjustPreview';
import BusyCover from './BusyCover';
import CropControls from './CropControls';
import StraightenSlider from './StraightenSlider';

type Props = {item: Item};

export default function AdjustEditor({item}: Props) {
  const {isLandscape} = useWindowShape();
  const {source, error, isWaitingForSync, retry} = usePreviewSource(item);
  const {look, edits, setEdits, ...editor} = useAdjustments(item);

  return (
    <View className="flex-1">
      <AdjustHeader
        disabled={!source || editor.isSaving}
        hasChanges={editor.hasChanges && !editor.isSaving}
        onSave={editor.saveAdjustments}
        onRevert={editor.canRevert ? editor.revertToOriginal : undefined}
      />
      <View className={`flex-1 ${isLandscape ? 'flex-row' : 'flex-col'}`}>
        {isWaitingForSync && (
          <EmptyState
            icon="hourglass-outline"
            title="Waiting for the original"
            message="You can adjust this photo once it has synced to this device."
          />
        )}
        {error && (
          <EmptyState
            icon="alert-circle-outline"
            title="This photo could not be opened"
            message={describeError(error)}
          >
            <Button label="Retry" onPress={retry} />
          </EmptyState>
        )}
        {source && (
          <>
            <AdjustPreview
              source={source}
              look={look}
              edits={edits}
              onCropChange={crop => setEdits({...edits, crop})}
            />
            <ScrollView
              alwaysBounceVertical={false}
              className={`grow-0 ${isLandscape ? 'w-[390px] max-w-[55%]' : 'max-h-[55%]'}`}
              contentContainerClassName="w-full max-w-[480px] grow justify-center gap-1 self-center pb-3"
            >
              <StraightenSlider
                value={edits.perspective}
                onChange={value =>
                  setEdits(setPerspective(source, edits, value))
                }
              />
              <CropControls source={source} edits={edits} onChange={setEdits} />
              <LookPicker look={look} onChange={editor.setLook} />
            </ScrollView>
          </>
        )}
        {!source && !error && !isWaitingForSync && (
          <BusyCover label="Opening" />
        )}
        {editor.isSaving && <BusyCover label="Saving" />}
      </View>
    </View>
  );
}
