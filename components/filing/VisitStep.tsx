import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import BarTextScope from '@/components/common/BarTextScope';
import {useVisitStep} from '@/hooks/filing/useVisitStep';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {describeVisit, findMostCommon} from '@/services/visits/visitText';
import {formatNumber} from '@/utils/format';

import type {StepProps} from './FilingQueueBar';
import FilingSteps from './FilingSteps';
import NameVisitRow from './NameVisitRow';
import StepLayout from './StepLayout';
import VisitActions from './VisitActions';
import VisitGrid from './VisitGrid';

export default function VisitStep({queue, content}: StepProps) {
  const {visitItems, targetItems} = content;
  const {isFieldEnabled} = useEnabledFields();
  const visit = useVisitStep(queue, content);
  const fileCount = visit.filing.itemIds.length;
  const quantity =
    fileCount === visitItems.length
      ? `all ${formatNumber(fileCount)}`
      : `${formatNumber(fileCount)} of ${formatNumber(visitItems.length)}`;
  const name = [
    isFieldEnabled('title') && findMostCommon(visitItems, 'title'),
    isFieldEnabled('place') && findMostCommon(visitItems, 'placeName'),
  ]
    .filter(Boolean)
    .join(' · ');

  const controls = (
    <>
      <NameVisitRow itemIds={visit.includedIds} />
      <FilingSteps heading={`File ${quantity} as`} filing={visit.filing} />
    </>
  );

  return (
    <StepLayout queue={queue} content={content} controls={controls}>
      <BarTextScope>
        <View className="px-5 pb-2">
          {name !== '' && (
            <AppText variant="strong" numberOfLines={1}>
              {name}
            </AppText>
          )}
          <AppText variant="mono" tone="soft">
            {describeVisit(visitItems)}
          </AppText>
        </View>
      </BarTextScope>
      <VisitGrid
        items={targetItems}
        excludedIds={visit.excludedIds}
        onPressItem={visit.pressItem}
      />
      <VisitActions queue={queue} visit={visit} />
    </StepLayout>
  );
}
