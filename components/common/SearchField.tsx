import {View} from 'react-native';

import Icon, {type IconName} from './Icon';
import IconButton from './IconButton';
import TextField from './TextField';

const MAX_QUERY_LENGTH = 200;

type Props = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
  onFocus?: () => void;
  onBlur?: () => void;
  icon?: IconName;
  /** Includes the background colour. */
  className: string;
};

export default function SearchField({
  label,
  value,
  onChangeText,
  onSubmit,
  onFocus,
  onBlur,
  icon = 'search-outline',
  className,
}: Props) {
  return (
    <View
      className={`flex-row items-center gap-2 rounded-full pl-3.5 ${className}`}
    >
      <Icon name={icon} size={17} tone="soft" />
      <TextField
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        onFocus={onFocus}
        onBlur={onBlur}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="flex-1"
      />
      {value !== '' && (
        <IconButton
          label="Clear text"
          icon="close-circle"
          tone="soft"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
