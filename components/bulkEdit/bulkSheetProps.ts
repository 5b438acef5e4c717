import type {Patch} from '@/services/archive/recordEdits';
import type {Item} from '@/services/archive/records';

export type BulkSheetProps = {
  itemIds: string[];
  onApply: (patch: Patch<Item>) => void;
  onClose: () => void;
};
