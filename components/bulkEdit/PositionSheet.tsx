import {useState} from 'react';

import LinkRow from '@/components/common/LinkRow';
import RowList from '@/components/common/RowList';
import Sheet from '@/components/common/Sheet';
import PositionPicker from '@/components/places/PositionPicker';
import ItemPicker from '@/components/selection/ItemPicker';
import type {BulkFormProps} from '@/hooks/bulkEdit/useBulkActions';
import {runAction} from '@/hooks/feedback';
import {useServices} from '@/hooks/useServices';
import {getItem} from '@/services/archive/items';
import {WORLD_BOUNDS} from '@/services/places/geoBounds';
import {getPosition, setPosition} from '@/services/places/positionEdits';
import {UserFacingError} from '@/utils/errors';

const LOCATED_ITEMS = {areas: [WORLD_BOUNDS]};

export default function PositionSheet({
  itemIds,
  onApply,
  onClose,
}: BulkFormProps) {
  const {archive} = useServices();
  const [picker, setPicker] = useState<'map' | 'item' | null>(null);

  function copyPosition(sourceId: string) {
    runAction('The position was not copied', async () => {
      const source = await getItem(archive, sourceId);
      if (!source)
        throw new UserFacingError('That reference has been deleted.');
      onApply(item => setPosition(item, getPosition(source), source.placeName));
    });
  }

  if (picker === 'map') {
    return (
      <PositionPicker
        itemId={itemIds[0] ?? null}
        onPick={position => onApply(item => setPosition(item, position))}
        onClose={onClose}
      />
    );
  }
  if (picker === 'item') {
    return (
      <ItemPicker
        title="Copy the position of"
        query={LOCATED_ITEMS}
        emptyMessage="None has a position. Choose one on the map instead."
        onPick={copyPosition}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="Correct the position" closeLabel="Cancel" onClose={onClose}>
      <RowList>
        <LinkRow
          label="Choose on the map"
          icon="map-outline"
          onPress={() => setPicker('map')}
        />
        <LinkRow
          label="Copy from another reference"
          icon="copy-outline"
          onPress={() => setPicker('item')}
        />
        <LinkRow
          label="Remove position"
          description="The place’s name goes with it."
          icon="close"
          onPress={() =>
            onApply(item => setPosition(item, null), 'Removed the position of')
          }
        />
      </RowList>
    </Sheet>
  );
}
