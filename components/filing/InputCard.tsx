import {Fragment, type ReactNode} from 'react';

import Card from '@/components/common/Card';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {isInputEnabled} from '@/services/editing/textInput';
import type {SingleLineField} from '@/services/records/lineFields';

type Props = {
  fields: SingleLineField[];
  renderField: (field: SingleLineField) => ReactNode;
  projectRow?: ReactNode;
};

/** The rows whose fields are switched on. Nothing if there are none. */
export default function InputCard({fields, renderField, projectRow}: Props) {
  const {enabledFields, isFieldEnabled} = useEnabledFields();
  const shownFields = fields.filter(field =>
    isInputEnabled(field, enabledFields),
  );
  const shownProjectRow = isFieldEnabled('project') && projectRow;
  if (shownFields.length === 0 && !shownProjectRow) return null;

  return (
    <Card>
      {shownFields.map(field => (
        <Fragment key={field}>{renderField(field)}</Fragment>
      ))}
      {shownProjectRow}
    </Card>
  );
}
