import InputCard from '@/components/filing/InputCard';
import InputRow from '@/components/filing/InputRow';
import ProjectRow from '@/components/filing/ProjectRow';
import type {TagDraftState} from '@/hooks/bulkEdit/useTagDraft';
import type {GeoPoint} from '@/services/capabilities/places';
import {getProjectCoverage} from '@/services/editing/tagDraft';
import type {SingleLineField} from '@/services/records/lineFields';

type Props = {
  form: TagDraftState;
  position: GeoPoint | null;
  fields: SingleLineField[];
  showsProjects?: boolean;
};

export default function BulkInputCard({
  form,
  position,
  fields,
  showsProjects,
}: Props) {
  return (
    <InputCard
      fields={fields}
      renderField={field => (
        <InputRow
          field={field}
          position={position}
          onSelectWork={form.selectWork}
          {...form.getInputProps(field)}
        />
      )}
      projectRow={
        showsProjects && (
          <ProjectRow
            label="Projects"
            isSelected={id => getProjectCoverage(form.draft, id)}
            onChange={form.changeProjects}
          />
        )
      }
    />
  );
}
