import Card from '@/components/common/Card';
import InputRow from '@/components/filing/InputRow';
import {useFieldInput} from '@/hooks/item/useFieldInput';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {
  isInputEnabled,
  SINGLE_LINE_FIELDS,
  type SingleLineField,
} from '@/services/editing/textInput';
import type {Item} from '@/services/records/records';

import ProjectRow from './ProjectRow';

type Props = {item: Item};

export default function FieldsCard({item}: Props) {
  const {enabledFields, isFieldEnabled} = useEnabledFields();
  const fields = SINGLE_LINE_FIELDS.filter(field =>
    isInputEnabled(field, enabledFields),
  );
  if (fields.length === 0 && !isFieldEnabled('project')) return null;

  return (
    <Card>
      {fields.map(field => (
        <ItemInput key={field} item={item} field={field} />
      ))}
      {isFieldEnabled('project') && <ProjectRow item={item} />}
    </Card>
  );
}

function ItemInput({item, field}: Props & {field: SingleLineField}) {
  const inputProps = useFieldInput(item, field);
  return <InputRow field={field} itemId={item.id} {...inputProps} />;
}
