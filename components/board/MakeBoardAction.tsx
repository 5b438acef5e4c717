import type {SelectionActionProps} from '@/components/selection/actionProps';

export default function MakeBoardAction(_props: SelectionActionProps) {
  return null;
}
