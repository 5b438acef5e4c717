import ItemDetail from '@/components/item/ItemDetail';
import ItemPlaceholder from '@/components/item/ItemPlaceholder';
import {useItemDetail} from '@/hooks/item/useItemDetail';

export default function ItemRoute() {
  const {pages, isMissing, deleteItem} = useItemDetail();
  if (!pages) return <ItemPlaceholder isMissing={isMissing} />;
  return <ItemDetail pages={pages} onDelete={deleteItem} />;
}
