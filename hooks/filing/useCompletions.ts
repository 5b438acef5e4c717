import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {
  findCompletions,
  listCandidates,
  type CompletionField,
} from '@/services/editing/completion';

export function useCompletions(
  field: CompletionField,
  text: string,
  excludedItemId?: string,
): string[] {
  const {data: candidates = []} = useArchiveQuery(
    ['completionCandidates', field, excludedItemId],
    archive => listCandidates(archive, field, excludedItemId),
    {enabled: text !== ''},
  );
  return findCompletions(candidates, text);
}
