import {View} from 'react-native';

import Card from '@/components/common/Card';
import TextField from '@/components/common/TextField';
import FieldError from '@/components/filing/FieldError';
import {FIELD_LABELS} from '@/constants/fields';
import {useFieldInput} from '@/hooks/item/useFieldInput';
import type {Item} from '@/services/records/records';

type Props = {item: Item};

export default function NoteSection({item}: Props) {
  const {text, error, onChangeText, onBlur} = useFieldInput(item, 'note');

  return (
    <View className="mt-1">
      <Card label={FIELD_LABELS.note}>
        <View>
          <TextField
            multiline
            label={FIELD_LABELS.note}
            placeholder="What is worth remembering here?"
            value={text}
            onChangeText={onChangeText}
            onBlur={onBlur}
            textAlignVertical="top"
            className="max-h-80 min-h-24 px-0 py-3.5 leading-[21px]"
          />
          <FieldError message={error} />
        </View>
      </Card>
    </View>
  );
}
