import Card from '@/components/common/Card';
import InputRow from '@/components/filing/InputRow';
import {useFieldInput} from '@/hooks/item/useFieldInput';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import type {SingleLineField} from '@/services/editing/textInput';
import type {Item} from '@/services/records/records';

import ProjectRow from './ProjectRow';

const CARD_FIELDS = ['title', 'author', 'year', 'project', 'place'] as const;

type Props = {item: Item};

export default function FieldsCard({item}: Props) {
  const {isFieldEnabled} = useEnabledFields();
  if (!CARD_FIELDS.some(isFieldEnabled)) return null;

  return (
    <Card>
      {isFieldEnabled('title') && <ItemInput item={item} field="title" />}
      {isFieldEnabled('author') && <ItemInput item={item} field="author" />}
      {isFieldEnabled('year') && <ItemInput item={item} field="year" />}
      {isFieldEnabled('project') && <ProjectRow item={item} />}
      {isFieldEnabled('place') && <ItemInput item={item} field="placeName" />}
    </Card>
  );
}

function ItemInput({item, field}: Props & {field: SingleLineField}) {
  const inputProps = useFieldInput(item, field);
  return <InputRow field={field} itemId={item.id} {...inputProps} />;
}
