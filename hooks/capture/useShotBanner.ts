import {useEnabledFields} from '@/hooks/useEnabledFields';
import {useProjects} from '@/hooks/useProjects';
import {useServices} from '@/hooks/useServices';
import {listFilingLabels, STATUS_LABELS} from '@/services/records/filing';
import type {Item} from '@/services/records/records';
import {hideDisabledFields} from '@/services/records/visibleFields';
import {useCameraStore} from '@/store/cameraStore';
import {useQuickFileStore} from '@/store/quickFileStore';

const READABLE_CATEGORIES = ['graphic.book', 'graphic.label'];

export function useShotBanner(item: Item) {
  const {archive} = useServices();
  const visibleItem = hideDisabledFields(
    item,
    useEnabledFields().enabledFields,
  );
  const presetId = useCameraStore(state => state.projectId);
  const updateOptions = useCameraStore(state => state.updateOptions);
  const isInRun = useQuickFileStore(state => state.run !== null);
  const startRun = useQuickFileStore(state => state.startRun);
  // "Same as last" can file a shot into a project that the chip does not show.
  const otherProject = useProjects()?.find(
    ({id}) => visibleItem.projectIds.includes(id) && id !== presetId,
  );

  const labels = listFilingLabels(visibleItem);
  if (item.status !== 'filed') labels.push(STATUS_LABELS[item.status]);

  return {
    filingLabel: labels.join(' · '),
    detail: [visibleItem.title, otherProject?.name].filter(Boolean).join(' · '),
    isReadable:
      item.kind === 'photo' &&
      READABLE_CATEGORIES.includes(item.category ?? ''),
    canKeep: !isInRun && item.status === 'filed' && item.labelForId === null,
    keepFiling: () => {
      updateOptions({
        lastFiledId: item.id,
        projectId: otherProject?.id ?? item.projectIds[0] ?? null,
      });
      startRun(archive.getTime());
    },
  };
}
