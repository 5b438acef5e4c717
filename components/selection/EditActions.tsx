import type {SelectionActionProps} from '@/components/selection/actionProps';

export default function EditActions(_props: SelectionActionProps) {
  return null;
}
