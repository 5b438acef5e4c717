import isEqual from 'lodash/isEqual';
import {memo} from 'react';

import Chip from '@/components/common/Chip';
import type {OptionProps} from '@/hooks/search/useFilterSheet';
import {formatNumber} from '@/utils/format';

function OptionChip({option, onToggle, onNegate}: OptionProps) {
  const {label, itemCount, isSelected} = option;
  return (
    <Chip
      label={label}
      detail={itemCount === undefined ? undefined : formatNumber(itemCount)}
      selected={isSelected}
      onPress={() => onToggle(option)}
      onLongPress={() => onNegate(option)}
    />
  );
}

// Options are built again at each tap, and most are unchanged.
export default memo(OptionChip, isEqual);
