import noop from 'lodash/noop';
import {useState} from 'react';
import {View} from 'react-native';

import Button from '@/components/common/Button';
import ItemMedia from '@/components/item/ItemMedia';
import ZoomOverlay from '@/components/item/ZoomOverlay';
import DeleteDialog from '@/components/trash/DeleteDialog';
import {openItem} from '@/hooks/item/openItem';
import {useItemDeletion} from '@/hooks/item/useItemDeletion';
import {useItem} from '@/hooks/useItem';

import StepActions from './StepActions';

type Props = {itemId: string};

export default function SinglePicture({itemId}: Props) {
  const item = useItem(itemId);
  const deleteItem = useItemDeletion(itemId);
  const [overlay, setOverlay] = useState<'zoom' | 'delete' | null>(null);
  const closeOverlay = () => setOverlay(null);

  return (
    <>
      <View className="flex-1">{item && <ItemMedia item={item} />}</View>
      <StepActions>
        <Button
          label="Zoom"
          variant="link"
          disabled={item?.kind === 'video'}
          onPress={() => setOverlay('zoom')}
        />
        <Button
          label="Open reference"
          variant="link"
          onPress={() => openItem(itemId)}
        />
        <Button
          label="Delete"
          variant="link"
          onPress={() => setOverlay('delete')}
        />
      </StepActions>
      {overlay === 'zoom' && item && (
        <ZoomOverlay
          pages={{item, showPrevious: noop, showNext: noop}}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <DeleteDialog
          itemCount={1}
          onConfirm={deleteItem}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
