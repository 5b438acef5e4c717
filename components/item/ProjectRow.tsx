import {useState} from 'react';
import {Pressable, View} from 'react-native';

import AppText from '@/components/common/AppText';
import FieldRow from '@/components/common/FieldRow';
import Icon from '@/components/common/Icon';
import ProjectSheet from '@/components/filing/ProjectSheet';
import {FIELD_LABELS} from '@/constants/fields';
import {useItemEditor} from '@/hooks/item/useItemEditor';
import {useProjects} from '@/hooks/useProjects';
import type {Item} from '@/services/records/records';

type Props = {item: Item};

export default function ProjectRow({item}: Props) {
  const {saveItem} = useItemEditor(item);
  const project = useProjects()?.find(({id}) => item.projectIds.includes(id));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label={FIELD_LABELS.project}
        accessibilityHint={project?.name}
        onPress={() => setIsSheetOpen(true)}
        className="active:opacity-60"
      >
        <FieldRow label={FIELD_LABELS.project}>
          <View className="flex-row items-center gap-2 py-3.5">
            <AppText tone={project ? 'ink' : 'soft'} className="flex-1">
              {project?.name ?? 'None'}
            </AppText>
            <Icon name="chevron-forward" size={16} tone="soft" />
          </View>
        </FieldRow>
      </Pressable>
      {isSheetOpen && (
        <ProjectSheet
          currentIds={[project?.id ?? null]}
          onSelect={id => saveItem({projectIds: id ? [id] : []})}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
