import {useState} from 'react';
import {View, type TextInputProps} from 'react-native';

import FieldRow from '@/components/common/FieldRow';
import TextField from '@/components/common/TextField';
import type {GeoPoint} from '@/services/capabilities/places';
import {getInputLabel} from '@/services/editing/textInput';
import type {SingleLineField} from '@/services/records/lineFields';
import type {Work} from '@/services/search/works';

import CompletionChips from './CompletionChips';
import FieldError from './FieldError';
import WorkCompletions from './WorkCompletions';

const INPUT_PROPS: Partial<Record<SingleLineField, TextInputProps>> = {
  author: {autoCapitalize: 'words'},
  // A number pad has no minus sign and no letters for "BC".
  year: {keyboardType: 'numbers-and-punctuation'},
  placeName: {autoCapitalize: 'words'},
  sourceText: {autoCapitalize: 'none'},
};

type Props = {
  field: SingleLineField;
  text: string;
  error?: string;
  placeholder?: string;
  /** The item being edited, whose own value is not offered as a completion. */
  itemId?: string;
  /** Where the title's nearest works are measured from. */
  position: GeoPoint | null;
  onChangeText: (text: string) => void;
  onSelectCompletion: (text: string) => void;
  onSelectWork: (work: Work) => void;
  onBlur?: () => void;
};

/** A labelled field, as a row of a `Card`. Long text wraps, and Return ends it. */
export default function InputRow({
  field,
  text,
  error,
  placeholder,
  itemId,
  position,
  onChangeText,
  onSelectCompletion,
  onSelectWork,
  onBlur,
}: Props) {
  const [isCompleting, setIsCompleting] = useState(false);
  const label = getInputLabel(field);

  return (
    <View>
      <FieldRow label={label}>
        <TextField
          autoCorrect={false}
          {...INPUT_PROPS[field]}
          label={label}
          value={text}
          placeholder={placeholder ?? `Add ${label.toLowerCase()}`}
          multiline
          blurOnSubmit
          enterKeyHint="done"
          onChangeText={nextText => {
            setIsCompleting(true);
            onChangeText(nextText);
          }}
          onSubmitEditing={() => setIsCompleting(false)}
          onBlur={onBlur}
          className="max-h-80 px-0 py-3.5 leading-[21px]"
        />
      </FieldRow>
      <FieldError message={error} />
      {field === 'title' && isCompleting && (
        <WorkCompletions
          text={text}
          position={position}
          excludedItemId={itemId}
          onSelect={work => {
            setIsCompleting(false);
            onSelectCompletion(work.title);
            onSelectWork(work);
          }}
        />
      )}
      {field === 'author' && isCompleting && (
        <CompletionChips
          field={field}
          text={text}
          excludedItemId={itemId}
          onSelect={author => {
            setIsCompleting(false);
            onSelectCompletion(author);
          }}
        />
      )}
    </View>
  );
}
