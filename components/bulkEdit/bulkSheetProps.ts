import type {Patch} from '@/services/archive/recordEdits';
import type {Item} from '@/services/records/records';

export type BulkSheetProps = {
  itemIds: string[];
  onApply: (patch: Patch<Item>) => void;
  onClose: () => void;
};
