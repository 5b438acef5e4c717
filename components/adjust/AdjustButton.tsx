import type {Item} from '@/services/archive/records';

type Props = {item: Item};

export default function AdjustButton(_props: Props) {
  return null;
}
