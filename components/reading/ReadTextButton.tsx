import type {Item} from '@/services/archive/records';

type Props = {item: Item};

export default function ReadTextButton(_props: Props) {
  return null;
}
