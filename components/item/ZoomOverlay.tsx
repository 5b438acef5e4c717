import Overlay from '@/components/common/Overlay';
import type {ItemPages} from '@/hooks/item/useItemDetail';

import ZoomView from './ZoomView';

type Props = {pages: ItemPages; onClose: () => void};

export default function ZoomOverlay({pages, onClose}: Props) {
  return (
    <Overlay label="Zoom" onClose={onClose}>
      <ZoomView pages={pages} onClose={onClose} />
    </Overlay>
  );
}
