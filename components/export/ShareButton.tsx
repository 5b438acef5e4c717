import type {Item} from '@/services/archive/records';

type Props = {item: Item};

export default function ShareButton(_props: Props) {
  return null;
}
