import isEqual from 'lodash/isEqual';
import {memo} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import type {OptionProps} from '@/hooks/search/useFilterSheet';

import SymbolOption from './SymbolOption';

type Props = OptionProps & {isFilled: boolean};

function StarOption({isFilled, ...props}: Props) {
  return (
    <SymbolOption {...props}>
      <View className="py-1">
        <Icon name={isFilled ? 'star' : 'star-outline'} size={23} />
      </View>
    </SymbolOption>
  );
}

export default memo(StarOption, isEqual);
