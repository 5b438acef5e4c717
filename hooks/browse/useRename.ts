import {useNavigation} from 'expo-router';
import {useRef, useState} from 'react';

import {useBulkEdit} from '@/hooks/bulkEdit/useBulkEdit';
import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {useServices} from '@/hooks/useServices';
import {updateItems} from '@/services/archive/items';
import {
  listRenamedIds,
  NAME_KINDS,
  planRename,
  type SharedName,
} from '@/services/browse/sharedNames';

import {toCollectionParams} from './openCollection';

/** Renames the collection's name in every item. The screen follows the name. */
export function useRename(sharedName: SharedName) {
  const {archive} = useServices();
  const navigation = useNavigation<{setParams: (params: object) => void}>();
  const [isOpen, setIsOpen] = useState(false);
  const newNameRef = useRef(sharedName.name);
  const {data: itemIds} = useArchiveQuery(
    ['renamedIds', sharedName],
    () => listRenamedIds(archive, sharedName),
    {enabled: isOpen},
  );

  function showName(name: string) {
    const scope = NAME_KINDS[sharedName.kind].toScope(name);
    navigation.setParams(toCollectionParams(name, scope));
  }

  const {progress, startBulkEdit, cancelBulkEdit} = useBulkEdit(
    itemIds ?? [],
    () => {
      setIsOpen(false);
      showName(newNameRef.current);
    },
  );

  async function submitName(input: string) {
    const {newName, getPatch} = await planRename(archive, sharedName, input);
    newNameRef.current = newName;
    startBulkEdit(
      'Renamed in',
      ids => updateItems(archive, ids, getPatch),
      () => showName(sharedName.name),
    );
  }

  return {
    isOpen: isOpen && itemIds !== undefined,
    setIsOpen,
    submitName,
    progress,
    cancelRename: cancelBulkEdit,
  };
}
