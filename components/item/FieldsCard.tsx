import InputCard from '@/components/filing/InputCard';
import InputRow from '@/components/filing/InputRow';
import ProjectRow from '@/components/filing/ProjectRow';
import SourceLink from '@/components/import/SourceLink';
import {FIELD_LABELS} from '@/constants/fields';
import {useFieldInput} from '@/hooks/item/useFieldInput';
import {useItemEditor} from '@/hooks/item/useItemEditor';
import {applyWork} from '@/services/editing/workEdits';
import {getPosition} from '@/services/places/positionEdits';
import type {SingleLineField} from '@/services/records/lineFields';
import type {Item} from '@/services/records/records';

type Props = {item: Item; fields: SingleLineField[]; showsProjects?: boolean};

export default function FieldsCard({item, fields, showsProjects}: Props) {
  const {projectSelection} = useItemEditor(item);
  return (
    <InputCard
      fields={fields}
      // A new key unmounts the field, which saves its text to its own item.
      renderField={field => (
        <ItemInput key={item.id} item={item} field={field} />
      )}
      projectRow={
        showsProjects && (
          <ProjectRow label={FIELD_LABELS.project} {...projectSelection} />
        )
      }
    />
  );
}

function ItemInput({item, field}: {item: Item; field: SingleLineField}) {
  const inputProps = useFieldInput(item, field);
  const {saveItem} = useItemEditor(item);
  return (
    <>
      <InputRow
        field={field}
        itemId={item.id}
        position={getPosition(item)}
        onSelectWork={work => saveItem(stored => applyWork(stored, work))}
        {...inputProps}
      />
      {field === 'sourceText' && <SourceLink sourceText={item.sourceText} />}
    </>
  );
}
