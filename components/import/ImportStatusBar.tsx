import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import AppText from '@/components/common/AppText';
import BarTextScope from '@/components/common/BarTextScope';
import Button from '@/components/common/Button';
import ProgressBar from '@/components/common/ProgressBar';
import SafeView from '@/components/common/SafeView';
import ThemeScope from '@/components/common/ThemeScope';
import {cancelImports} from '@/hooks/import/importJob';
import {useAppColorScheme} from '@/hooks/usePalette';
import {useImportStore} from '@/store/importStore';
import type {Progress} from '@/utils/cancellation';
import {formatNumber} from '@/utils/format';

import {getSummaryTitle} from './summaryText';

type Props = {isCameraOpen: boolean};

/** Takes its own row under the screen, so that it covers no control. */
export default function ImportStatusBar({isCameraOpen}: Props) {
  const progress = useImportStore(state => state.progress);
  const summary = useImportStore(state =>
    state.isSummaryOpen ? undefined : state.summaries[0],
  );
  const openSummary = useImportStore(state => state.openSummary);
  const appScheme = useAppColorScheme();
  const insets = useSafeAreaInsets();
  if (!progress && !summary) return null;

  return (
    // The margin reclaims the space that the screen above left for the home bar.
    <View style={{marginTop: -insets.bottom}}>
      <ThemeScope scheme={isCameraOpen ? 'dark' : appScheme}>
        <SafeView
          edges={['left', 'right', 'bottom']}
          className="border-t border-rule bg-paper"
        >
          <BarTextScope>
            <View className="min-h-12 flex-row items-center gap-3 pl-5 pr-3">
              {progress && <RunningStatus progress={progress} />}
              {!progress && summary && (
                <>
                  <AppText role="status" variant="control" className="flex-1">
                    {getSummaryTitle(summary)}
                  </AppText>
                  <Button
                    label="Summary"
                    variant="link"
                    onPress={openSummary}
                  />
                </>
              )}
            </View>
          </BarTextScope>
        </SafeView>
      </ThemeScope>
    </View>
  );
}

function RunningStatus({progress}: {progress: Progress}) {
  const isCancelling = useImportStore(state => state.isCancelling);
  return (
    <>
      <View className="flex-1 gap-1 py-1.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <AppText variant="note">
            {isCancelling ? 'Stopping…' : 'Importing'}
          </AppText>
          <AppText variant="mono" tone="soft">
            {progress.total === 0
              ? 'Preparing'
              : `${formatNumber(progress.completed)} of ${formatNumber(progress.total)}`}
          </AppText>
        </View>
        <ProgressBar label="Importing" progress={progress} />
      </View>
      <Button
        label="Cancel"
        variant="link"
        disabled={isCancelling}
        onPress={cancelImports}
      />
    </>
  );
}
