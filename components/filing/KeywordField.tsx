import {useRef} from 'react';
import {View} from 'react-native';

import Card from '@/components/common/Card';
import IconButton from '@/components/common/IconButton';
import TextField from '@/components/common/TextField';
import {FIELD_LABELS} from '@/constants/fields';

import CompletionChips from './CompletionChips';
import FieldError from './FieldError';

type Props = {
  text: string;
  error?: string;
  onChangeText: (text: string) => void;
  onSubmit: (text: string) => void;
};

export default function KeywordField({
  text,
  error,
  onChangeText,
  onSubmit,
}: Props) {
  // A pointer that presses a completion can take the focus first.
  const isPressingCompletion = useRef(false);

  function changeText(nextText: string) {
    isPressingCompletion.current = false;
    onChangeText(nextText);
  }

  function submitOnBlur() {
    if (text !== '' && !isPressingCompletion.current) onSubmit(text);
  }

  return (
    <Card>
      <View>
        <View className="min-h-12 flex-row items-center">
          <TextField
            label={FIELD_LABELS.keywords}
            placeholder="Add keywords"
            value={text}
            onChangeText={changeText}
            onSubmitText={onSubmit}
            onBlur={submitOnBlur}
            submitBehavior={text === '' ? 'blurAndSubmit' : 'submit'}
            autoCapitalize="none"
            enterKeyHint="done"
            className="flex-1 px-0"
          />
          {text !== '' && (
            <IconButton
              label="Add keyword"
              icon="add-circle"
              tone="accent"
              onPress={() => onSubmit(text)}
              className="-mr-3"
            />
          )}
        </View>
        <FieldError message={error} />
        <View onPointerDown={() => (isPressingCompletion.current = true)}>
          <CompletionChips field="keyword" text={text} onSelect={onSubmit} />
        </View>
      </View>
    </Card>
  );
}
