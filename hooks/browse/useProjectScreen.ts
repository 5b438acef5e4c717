import {useLocalSearchParams} from 'expo-router';
import {useState} from 'react';

import {runAction, showToast} from '@/hooks/feedback';
import {navigateBack} from '@/hooks/navigation';
import {useJob} from '@/hooks/useJob';
import {useProjects} from '@/hooks/useProjects';
import {useServices} from '@/hooks/useServices';
import {
  deleteProject,
  renameProject,
  setProjectCover,
} from '@/services/archive/projects';
import {untrashCollections} from '@/services/archive/trashedCollections';
import {setProjectDescription} from '@/services/editing/projectEdits';

type EditStep = 'menu' | 'rename' | 'description' | 'cover' | 'send' | 'delete';

export type ProjectEditor = ReturnType<typeof useProjectScreen>['editor'];

export function useProjectScreen() {
  const {id} = useLocalSearchParams<{id: string}>();
  const {archive} = useServices();
  const projects = useProjects();
  const {startJob} = useJob();
  const [step, setStep] = useState<EditStep | null>(null);
  const closeStep = () => setStep(null);

  async function saveName(name: string) {
    await renameProject(archive, id, name);
    closeStep();
  }

  async function saveDescription(text: string) {
    await setProjectDescription(archive, id, text);
    closeStep();
  }

  function saveCover(itemId: string) {
    startJob('The cover was not saved', async () => {
      await setProjectCover(archive, id, itemId);
      closeStep();
      showToast('Cover set');
    });
  }

  function undoDelete(ids: string[]) {
    runAction('The project was not restored', () =>
      untrashCollections(archive, [{type: 'project', ids}]),
    );
  }

  function confirmDelete() {
    startJob('The project was not deleted', async () => {
      const ids = await deleteProject(archive, id);
      closeStep();
      navigateBack();
      showToast('Project deleted', {
        label: 'Undo',
        onPress: () => undoDelete(ids),
      });
    });
  }

  return {
    isLoading: projects === undefined,
    project: projects?.find(project => project.id === id),
    editor: {
      step,
      setStep,
      closeStep,
      saveName,
      saveDescription,
      saveCover,
      confirmDelete,
    },
  };
}
