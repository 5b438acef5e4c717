import {useState} from 'react';

import Button from '@/components/common/Button';
import {useScope} from '@/hooks/search/useFilters';
import {toSavedClauses} from '@/services/search/itemQuery';

import SaveSearchDialog from './SaveSearchDialog';

export default function SaveSearchButton() {
  const [isOpen, setIsOpen] = useState(false);
  const scope = useScope();
  if (!toSavedClauses(scope)) return null;
  return (
    <>
      <Button
        label="Save search"
        variant="link"
        onPress={() => setIsOpen(true)}
        className="mr-3"
      />
      {isOpen && <SaveSearchDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
