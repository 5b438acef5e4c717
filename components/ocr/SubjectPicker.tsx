import AppText from '@/components/common/AppText';
import ChipGroup from '@/components/common/ChipGroup';
import Pressable from '@/components/common/Pressable';
import Sheet from '@/components/common/Sheet';
import Thumbnail from '@/components/common/Thumbnail';
import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {listSubjectCandidates} from '@/services/ocr/labels';
import {describeItem} from '@/services/records/itemDescription';
import {hideDisabledFields} from '@/services/records/visibleFields';

type Props = {
  labelId: string;
  onPick: (subjectId: string) => void;
  onClose: () => void;
};

export default function SubjectPicker({labelId, onPick, onClose}: Props) {
  const {enabledFields} = useEnabledFields();
  const {data} = useArchiveQuery(['subjectCandidates', labelId], archive =>
    listSubjectCandidates(archive, labelId),
  );
  if (!data) return null;
  const groups = [
    {label: 'Taken before', items: data.earlier},
    {label: 'Taken after', items: data.later},
  ].filter(({items}) => items.length > 0);

  return (
    <Sheet title="Label for" closeLabel="Cancel" onClose={onClose}>
      {groups.length === 0 && (
        <AppText tone="soft">
          Add a photo of what this label describes first.
        </AppText>
      )}
      {groups.map(({label, items}) => (
        <ChipGroup key={label} label={label}>
          {items.map(item => (
            <Pressable
              key={item.id}
              role="button"
              aria-label={describeItem(hideDisabledFields(item, enabledFields))}
              onPress={() => onPick(item.id)}
              className="py-1 active:opacity-60"
            >
              <Thumbnail thumbName={item.thumbName} className="h-20 w-20" />
            </Pressable>
          ))}
        </ChipGroup>
      ))}
    </Sheet>
  );
}
