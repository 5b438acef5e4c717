import ItemGrid from '@/components/grid/ItemGrid';
import {useActiveQuery} from '@/hooks/browse/useActiveQuery';

export default function TimeRoute() {
  const query = useActiveQuery();
  return <ItemGrid query={query} />;
}
