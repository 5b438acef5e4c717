import {useState, type ReactNode} from 'react';

import LinkRow from '@/components/common/LinkRow';
import RowList from '@/components/common/RowList';
import Sheet from '@/components/common/Sheet';
import TermChips from '@/components/filing/TermChips';
import {openCollection} from '@/hooks/browse/openCollection';
import {locateTerm} from '@/services/browse/termLocation';
import type {ItemQuery} from '@/services/search/itemQuery';

type SavedTag = {id: string; label: string};

type Props = {
  label: string;
  tags: SavedTag[];
  /** The collection that Show all opens. By default, that of a vocabulary term. */
  locateTag?: (id: string) => {title: string; scope: ItemQuery};
  onRemove: (id: string) => void;
  /** Action chips after the tags. */
  children?: ReactNode;
};

/** An item's own tags. A tap changes nothing: it offers Show all and Remove. */
export default function SavedTagChips({
  label,
  tags,
  locateTag = locateTerm,
  onRemove,
  children,
}: Props) {
  const [openId, setOpenId] = useState<string>();
  const openTag = tags.find(({id}) => id === openId);
  const closeSheet = () => setOpenId(undefined);

  function showAll({id}: SavedTag) {
    const {title, scope} = locateTag(id);
    closeSheet();
    openCollection(title, scope);
  }

  function removeTag({id}: SavedTag) {
    closeSheet();
    onRemove(id);
  }

  return (
    <>
      <TermChips
        label={label}
        terms={tags}
        isSelected={() => true}
        onToggle={setOpenId}
      >
        {children}
      </TermChips>
      {openTag && (
        <Sheet title={openTag.label} closeLabel="Cancel" onClose={closeSheet}>
          <RowList>
            <LinkRow
              label="Show all"
              icon="grid-outline"
              onPress={() => showAll(openTag)}
            />
            <LinkRow
              label="Remove"
              icon="close"
              onPress={() => removeTag(openTag)}
            />
          </RowList>
        </Sheet>
      )}
    </>
  );
}
