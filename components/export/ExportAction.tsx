import type {SelectionActionProps} from '@/components/selection/actionProps';

export default function ExportAction(_props: SelectionActionProps) {
  return null;
}
