import isEqual from 'lodash/isEqual';
import {useState} from 'react';

import type {Patch} from '@/services/archive/recordEdits';
import {
  parseDate,
  parseShift,
  parseTime,
  setCaptureDate,
  shiftCaptureTime,
} from '@/services/editing/dateInput';
import type {Item} from '@/services/records/records';
import {formatDate} from '@/utils/dates';

type Inputs = Record<'Date' | 'Time' | 'Hours', string>;

/** Sets the date of a selection, or shifts it by hours. `firstItem` previews the result. */
export function useDateForm(
  firstItem: Item,
  isSingle: boolean,
  onApply: (patch: Patch<Item>) => void,
) {
  const [isShifting, setIsShifting] = useState(false);
  const [showsErrors, setShowsErrors] = useState(false);
  const [initialInputs] = useState<Inputs>({
    Date: isSingle ? formatDate(firstItem.capturedAt) : '',
    Time: isSingle ? firstItem.capturedAt.slice(11, 16) : '',
    Hours: '',
  });
  const [inputs, setInputs] = useState(initialInputs);
  const results = {
    Date: parseDate(inputs.Date),
    Time: parseTime(inputs.Time),
    Hours: parseShift(inputs.Hours),
  };

  function buildPatch() {
    const {value: minutes} = results.Hours;
    const {value: date} = results.Date;
    const {value: time} = results.Time;
    if (isShifting) {
      return minutes === undefined
        ? null
        : (item: Item) => shiftCaptureTime(item, minutes);
    }
    if (date === undefined || time === undefined) return null;
    return (item: Item) => setCaptureDate(item, date, time);
  }

  const patch = buildPatch();
  const labels: (keyof Inputs)[] = isShifting ? ['Hours'] : ['Date', 'Time'];
  return {
    isShifting,
    setIsShifting: (value: boolean) => {
      setIsShifting(value);
      setShowsErrors(false);
    },
    hasChanges: !isEqual(inputs, initialInputs),
    fields: labels.map(label => ({
      label,
      value: inputs[label],
      error: showsErrors ? results[label].error : undefined,
      onChangeText: (text: string) => setInputs({...inputs, [label]: text}),
    })),
    previewTimestamp: patch?.(firstItem).capturedAt,
    applyInputs: () => (patch ? onApply(patch) : setShowsErrors(true)),
  };
}
