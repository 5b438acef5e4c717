import {useQuery} from '@tanstack/react-query';

import {useServices} from '@/hooks/useServices';
import {readItemText} from '@/services/ocr/readItemText';
import {logError} from '@/utils/errors';

/** Reads the item's photo once for all the components that are mounted on it. */
export function useReadText(itemId: string) {
  const services = useServices();
  const {data, error, refetch} = useQuery({
    queryKey: ['readText', itemId],
    queryFn: () =>
      readItemText(services, itemId).catch((cause: unknown) => {
        logError(`readItemText failed for item ${itemId}`, cause);
        throw cause;
      }),
    // The photo may be rotated or cropped before it is read again.
    gcTime: 0,
  });
  return {suggestions: data, error, retry: () => void refetch()};
}
