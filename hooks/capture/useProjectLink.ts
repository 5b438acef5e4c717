import {router, useLocalSearchParams} from 'expo-router';
import castArray from 'lodash/castArray';
import {useEffect, useState} from 'react';

import {runAction} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import {createProject} from '@/services/archive/projects';
import {resolveProjectName} from '@/services/intake/capture/captureProject';
import {useCameraStore} from '@/store/cameraStore';

/** Applies the `project` of `spolia://capture?project=Name`. */
export function useProjectLink() {
  const {archive} = useServices();
  const {project} = useLocalSearchParams<{project?: string | string[]}>();
  const [linkName = ''] = castArray(project);
  const updateOptions = useCameraStore(state => state.updateOptions);
  const [unknownName, setUnknownName] = useState<string | null>(null);

  useEffect(() => {
    if (linkName.trim() === '') return;
    runAction('That project was not chosen', async () => {
      try {
        const {name, projectId} = await resolveProjectName(archive, linkName);
        setUnknownName(projectId === null ? name : null);
        if (projectId !== null) updateOptions({projectId});
      } finally {
        // Cleared, so that the same link works again while the camera is open.
        router.setParams({project: undefined});
      }
    });
  }, [archive, linkName, updateOptions]);

  function confirmProject(name: string) {
    setUnknownName(null);
    runAction('The project was not created', async () =>
      updateOptions({projectId: await createProject(archive, name)}),
    );
  }

  return {
    unknownName,
    confirmProject,
    declineProject: () => setUnknownName(null),
  };
}
