import {ActivityIndicator} from 'react-native';

import AppText from '@/components/common/AppText';
import SafeView from '@/components/common/SafeView';
import ScreenHeader from '@/components/common/ScreenHeader';
import {useFilingQueue} from '@/hooks/filing/useFilingQueue';
import type {FilingScope} from '@/hooks/filing/useFilingScope';
import {usePalette} from '@/hooks/usePalette';
import {formatNumber} from '@/utils/format';

import FilingQueueEnd from './FilingQueueEnd';
import SingleStep from './SingleStep';
import VisitStep from './VisitStep';

type Props = {scope: FilingScope; onClearScope: () => void};

export default function FilingQueueScreen({scope, onClearScope}: Props) {
  const palette = usePalette();
  const queue = useFilingQueue(scope.query);
  const {content, index, stepCount, isFinished} = queue;
  const pendingIds = content?.step.pendingIds ?? [];
  const isVisit = pendingIds.length > 1;
  const Step = isVisit ? VisitStep : SingleStep;
  const position = `${formatNumber(index + 1)} of ${stepCount ? formatNumber(stepCount) : '…'}`;

  return (
    <SafeView edges={['top', 'left', 'right']} className="flex-1 bg-paper">
      <ScreenHeader title="To file">
        {content && (
          <AppText role="status" aria-live="polite" variant="mono" tone="soft">
            {isVisit ? `visit ${position}` : position}
          </AppText>
        )}
      </ScreenHeader>
      {scope.label !== undefined && (
        <AppText
          variant="note"
          tone="accent"
          numberOfLines={2}
          className="px-5 pb-2"
        >
          {scope.label}
        </AppText>
      )}
      {content && (
        <Step
          key={`${pendingIds[0]}:${pendingIds.length}`}
          queue={queue}
          content={content}
        />
      )}
      {isFinished && (
        <FilingQueueEnd
          scope={scope}
          queue={queue}
          onClearScope={onClearScope}
        />
      )}
      {!content && !isFinished && (
        <ActivityIndicator
          aria-label="Finding visits"
          color={palette.soft}
          className="flex-1"
        />
      )}
    </SafeView>
  );
}
