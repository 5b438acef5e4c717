import {skipToken, useQuery} from '@tanstack/react-query';

import {useOriginalUri} from '@/hooks/capture/useOriginalUri';
import {useServices} from '@/hooks/useServices';
import {createPreviewSource} from '@/services/pictures/previewSource';
import type {Item} from '@/services/records/records';

export function usePreviewSource(item: Item) {
  const services = useServices();
  const uri = useOriginalUri(item);
  const {data, error, refetch} = useQuery({
    queryKey: ['previewSource', uri],
    queryFn: uri ? () => createPreviewSource(services, uri) : skipToken,
  });
  return {
    source: data,
    error,
    isWaitingForSync: uri === null,
    retry: () => void refetch(),
  };
}
