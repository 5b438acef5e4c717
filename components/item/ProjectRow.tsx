import {useState} from 'react';
import {Pressable} from 'react-native';

import AppText from '@/components/common/AppText';
import Icon from '@/components/common/Icon';
import ProjectSheet from '@/components/filing/ProjectSheet';
import {FIELD_LABELS} from '@/constants/fields';
import {useItemEditor} from '@/hooks/item/useItemEditor';
import {useProjects} from '@/hooks/useProjects';
import type {Item} from '@/services/archive/records';

type Props = {item: Item};

export default function ProjectRow({item}: Props) {
  const {saveItem} = useItemEditor(item);
  const project = useProjects()?.find(({id}) => id === item.projectId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label={FIELD_LABELS.project}
        accessibilityHint={project?.name}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-12 flex-row items-center gap-3 py-2 active:opacity-60"
      >
        <AppText tone="soft" className="min-w-[70px]">
          {FIELD_LABELS.project}
        </AppText>
        <AppText className="flex-1">{project?.name}</AppText>
        <Icon name="chevron-forward" size={16} tone="soft" />
      </Pressable>
      {isSheetOpen && (
        <ProjectSheet
          currentIds={[item.projectId]}
          onSelect={projectId => saveItem({projectId})}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
