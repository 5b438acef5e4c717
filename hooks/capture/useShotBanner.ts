import isEqual from 'lodash/isEqual';

import {useHasTagButtons} from '@/hooks/filing/useHasTagButtons';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {useProjects} from '@/hooks/useProjects';
import {useServices} from '@/hooks/useServices';
import {pickRunFiling} from '@/services/intake/capture/keptRun';
import {listFilingLabels, STATUS_LABELS} from '@/services/records/filing';
import type {Item} from '@/services/records/records';
import {hideDisabledFields} from '@/services/records/visibleFields';
import {useCameraStore} from '@/store/cameraStore';
import {useQuickFileStore} from '@/store/quickFileStore';

import {useLabelFiling} from './useLabelFiling';

const READABLE_CATEGORIES = ['graphic.book', 'graphic.label'];

export function useShotBanner(item: Item) {
  const {archive} = useServices();
  const visibleItem = hideDisabledFields(
    item,
    useEnabledFields().enabledFields,
  );
  const presetId = useCameraStore(state => state.projectId);
  const run = useQuickFileStore(state => state.run);
  const startRun = useQuickFileStore(state => state.startRun);
  const canAddMore = useHasTagButtons(item);
  const fileAsLabel = useLabelFiling(item.id);
  // The chip shows only the camera's own project.
  const otherProjectNames = (useProjects() ?? [])
    .filter(({id}) => visibleItem.projectIds.includes(id) && id !== presetId)
    .map(({name}) => name);

  const labels = listFilingLabels(visibleItem);
  if (item.status !== 'filed') labels.push(STATUS_LABELS[item.status]);
  const isPhoto = item.kind === 'photo';
  const isFiledLikeRun = isEqual(run?.filing, pickRunFiling(item));

  return {
    filingLabel: labels.join(' · '),
    detail: [visibleItem.title, ...otherProjectNames]
      .filter(Boolean)
      .join(' · '),
    isReadable: isPhoto && READABLE_CATEGORIES.includes(item.category ?? ''),
    canAddMore,
    canKeep:
      !isFiledLikeRun && item.status === 'filed' && item.labelForId === null,
    canLabelRun:
      isPhoto &&
      isFiledLikeRun &&
      item.id !== run?.keptId &&
      item.labelForId === null,
    keepFiling: () => startRun(item, presetId, archive.getTime()),
    fileAsRunLabel: () => {
      if (run) fileAsLabel(run.keptId);
    },
  };
}
