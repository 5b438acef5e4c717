import {useMemo, useState} from 'react';

import {showToast} from '@/hooks/feedback';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {useJob} from '@/hooks/useJob';
import {useServices} from '@/hooks/useServices';
import {addToNamedProject} from '@/services/intake/import/namedProject';
import type {ImportSummary} from '@/services/intake/import/outcomes';
import {
  suggestProjects,
  type SuggestedProject,
} from '@/services/intake/import/suggestedProjects';
import {formatCount} from '@/utils/format';

export function useSuggestedProjects({outcomes, projects = []}: ImportSummary) {
  const {archive} = useServices();
  const {isFieldEnabled} = useEnabledFields();
  const {progress, startJob} = useJob();
  const suggestions = useMemo(() => suggestProjects(outcomes), [outcomes]);
  const [accepted, setAccepted] = useState<SuggestedProject[]>([]);
  const isOffered = isFieldEnabled('project') && projects.length === 0;

  return {
    suggestions: suggestions.filter(
      entry => isOffered && !accepted.includes(entry),
    ),
    isSaving: progress !== null,
    acceptSuggestions: (chosen: SuggestedProject[]) =>
      startJob('Not every project was made', async () => {
        for (const {name, itemIds} of chosen)
          await addToNamedProject(archive, name, itemIds);
        setAccepted([...accepted, ...chosen]);
        showToast(
          `Added to ${chosen.length === 1 ? `“${chosen[0]?.name}”` : formatCount(chosen.length, 'project')}`,
        );
      }),
  };
}
