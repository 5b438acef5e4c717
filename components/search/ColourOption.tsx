import isEqual from 'lodash/isEqual';
import {memo} from 'react';
import {View} from 'react-native';

import type {OptionProps} from '@/hooks/search/useFilterSheet';

import SymbolOption from './SymbolOption';

type Props = OptionProps & {swatch: string};

function ColourOption({swatch, ...props}: Props) {
  return (
    <SymbolOption {...props}>
      <View
        className={`rounded-full border-2 p-0.5 ${props.option.isSelected ? 'border-ink' : 'border-transparent'}`}
      >
        <View
          className="h-8 w-8 rounded-full border border-rule"
          style={{backgroundColor: swatch}}
        />
      </View>
    </SymbolOption>
  );
}

export default memo(ColourOption, isEqual);
