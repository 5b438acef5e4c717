import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {useServices} from '@/hooks/useServices';
import {analyseItems} from '@/services/analysis/analyseItems';
import {listDrawingIds} from '@/services/database/pictureAnalyses';

const MAX_SAMPLE_SIZE = 3;

/** Whether the first of `itemIds` all look like drawings or pages. */
export function useIsDrawing(itemIds: string[]): boolean {
  const services = useServices();
  const ids = itemIds.slice(0, MAX_SAMPLE_SIZE);
  const {data: drawingIds} = useArchiveQuery(
    ['drawingIds', ids],
    async ({db}) => {
      // The background task may be thousands of pictures behind.
      await analyseItems(services, ids);
      return listDrawingIds(db, ids);
    },
    {isAffectedBy: ({next}) => ids.includes(next.id)},
  );
  return drawingIds?.length === ids.length;
}
