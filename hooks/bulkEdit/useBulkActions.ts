import {useState} from 'react';

import {useServices} from '@/hooks/useServices';
import {updateItems} from '@/services/archive/items';
import type {Patch} from '@/services/archive/recordEdits';
import type {Item} from '@/services/records/records';

import {useBulkEdit} from './useBulkEdit';

export type BulkFormProps = {
  itemIds: string[];
  /** `verb` replaces the form's own in the confirmation. */
  onApply: (patch: Patch<Item>, verb?: string) => void;
  onClose: () => void;
};

/** Which form is open for `itemIds`. It stays until its edit succeeds, so a failure loses no input. */
export function useBulkActions<Action extends string>(itemIds: string[]) {
  const {archive} = useServices();
  const [action, setAction] = useState<Action | null>(null);
  const closeAction = () => setAction(null);
  const {progress, startBulkEdit, cancelBulkEdit} = useBulkEdit(
    itemIds,
    closeAction,
  );

  const getFormProps = (defaultVerb: string): BulkFormProps => ({
    itemIds,
    onClose: closeAction,
    onApply: (patch, verb = defaultVerb) =>
      startBulkEdit(verb, ids => updateItems(archive, ids, patch)),
  });

  return {
    action,
    setAction,
    closeAction,
    getFormProps,
    /** For `BatchProgressDialog`. */
    progressProps: {
      title: 'Changing references',
      progress,
      onCancel: cancelBulkEdit,
    },
  };
}
