import {View} from 'react-native';

import SameAsLastButton from '@/components/capture/SameAsLastButton';
import {useStepFiling} from '@/hooks/filing/useStepFiling';
import {useItem} from '@/hooks/useItem';
import {changeFiling} from '@/services/records/filing';

import type {StepProps} from './FilingQueueBar';
import FilingSteps from './FilingSteps';
import SinglePicture from './SinglePicture';
import StepLayout from './StepLayout';

export default function SingleStep({queue, content}: StepProps) {
  const filing = useStepFiling(queue, content);
  const [preview] = content.targetItems;
  const {lastFiling} = queue;
  const storedLastItem = useItem(lastFiling?.itemId ?? null);
  // The stored item lacks its filing until the write has ended.
  const lastItem = storedLastItem &&
    lastFiling && {
      ...storedLastItem,
      ...changeFiling(storedLastItem, lastFiling.choice),
    };

  const controls = (
    <>
      {lastItem && filing.category === null && (
        <View className="flex-row">
          <SameAsLastButton
            lastItem={lastItem}
            onPress={() => filing.fileLikeItem(lastItem)}
          />
        </View>
      )}
      <FilingSteps heading="File as" filing={filing} />
    </>
  );

  return (
    <StepLayout queue={queue} content={content} controls={controls}>
      {preview && <SinglePicture itemId={preview.id} />}
    </StepLayout>
  );
}
