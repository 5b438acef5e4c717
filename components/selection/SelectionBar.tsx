import {View} from 'react-native';

import MakeBoardAction from '@/components/boards/MakeBoardAction';
import AppText from '@/components/common/AppText';
import BarTextScope from '@/components/common/BarTextScope';
import Button from '@/components/common/Button';
import SafeView from '@/components/common/SafeView';
import ToastSlot from '@/components/common/ToastSlot';
import ExportAction from '@/components/export/ExportAction';
import {useSelectionBar} from '@/hooks/browse/useSelectionBar';
import {formatNumber} from '@/utils/format';

import EditActions from './EditActions';
import MoreActions from './MoreActions';

/** Two rows on a phone, and one where there is room. */
export default function SelectionBar() {
  const {itemIds, outOfViewCount, selectAll, deselectAll, stopSelecting} =
    useSelectionBar();
  const actionProps = {itemIds, onDone: stopSelecting};

  return (
    <BarTextScope>
      <ToastSlot />
      <SafeView
        edges={['bottom']}
        className="flex-row flex-wrap items-center border-t border-rule bg-paper"
      >
        <View className="shrink grow basis-[340px] flex-row items-center pl-5 pr-2">
          <View role="status" aria-live="polite" className="flex-1">
            <AppText variant="strong">{`${formatNumber(itemIds.length)} selected`}</AppText>
            {outOfViewCount > 0 && (
              <AppText
                variant="note"
                tone="accent"
              >{`${formatNumber(outOfViewCount)} out of view`}</AppText>
            )}
          </View>
          {itemIds.length > 0 && (
            <Button label="Clear" variant="plain" onPress={deselectAll} />
          )}
          <Button label="Select all" variant="link" onPress={selectAll} />
          <MoreActions {...actionProps} />
        </View>
        <View className="shrink grow basis-[380px] flex-row flex-wrap px-2 py-1">
          <EditActions {...actionProps} />
          <MakeBoardAction {...actionProps} />
          <ExportAction {...actionProps} />
        </View>
      </SafeView>
    </BarTextScope>
  );
}
