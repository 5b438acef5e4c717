import type {Item} from '@/services/archive/records';

type Props = {item: Item; isActive: boolean};

export default function ItemVideo(_props: Props) {
  return null;
}
