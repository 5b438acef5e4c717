import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {getCaptureProject} from '@/services/intake/capture/captureProject';
import type {Project} from '@/services/records/records';
import {useCameraStore} from '@/store/cameraStore';

/** The project that new shots go into. Undefined while loading. */
export function useCaptureProject(): Project | null | undefined {
  const projectId = useCameraStore(state => state.projectId);
  return useArchiveQuery(['captureProject', projectId], archive =>
    getCaptureProject(archive, projectId),
  ).data;
}
