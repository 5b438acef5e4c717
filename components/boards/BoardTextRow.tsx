import {View} from 'react-native';

import Button from '@/components/common/Button';
import FieldRow from '@/components/common/FieldRow';
import TextField from '@/components/common/TextField';
import {useFieldDraft} from '@/hooks/useFieldDraft';

type Props = {
  field: {label: string; maxLength: number; input?: string};
  value: string;
  placeholder?: string;
  /** Shows Reset, which empties the field. */
  isResettable?: boolean;
  onChange: (value: string) => void;
};

/** A text field that saves as it is typed in. */
export default function BoardTextRow({
  field,
  value,
  placeholder,
  isResettable,
  onChange,
}: Props) {
  // While typing, the saved value is a moment behind and would move the cursor.
  const {draft, setDraft, markSaved} = useFieldDraft<string>(value);
  const isParagraph = field.input === 'paragraph';

  function changeText(text: string) {
    const nextValue = isParagraph ? text : text.replace(/\s/g, ' ');
    setDraft(text);
    markSaved(text, nextValue);
    onChange(nextValue);
  }

  return (
    <FieldRow label={field.label}>
      <View className="flex-row items-start">
        <TextField
          label={field.label}
          placeholder={placeholder}
          value={draft ?? value}
          maxLength={field.maxLength}
          enterKeyHint={isParagraph ? 'enter' : 'done'}
          onChangeText={changeText}
          onBlur={() => setDraft(null)}
          multiline
          blurOnSubmit={!isParagraph}
          className="flex-1 px-0 py-3.5 leading-[21px]"
        />
        {isResettable && value !== '' && (
          <Button
            label="Reset"
            variant="link"
            onPress={() => changeText('')}
            className="-mr-2 mt-0.5"
          />
        )}
      </View>
    </FieldRow>
  );
}
