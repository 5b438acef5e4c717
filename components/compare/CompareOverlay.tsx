import chunk from 'lodash/chunk';
import {useRef} from 'react';
import {useWindowDimensions, View} from 'react-native';
import type {ResumableZoomRefType} from 'react-native-zoom-toolkit';

import IconButton from '@/components/common/IconButton';
import Overlay from '@/components/common/Overlay';
import SafeView from '@/components/common/SafeView';
import ScreenHeader from '@/components/common/ScreenHeader';
import {getAspectRatio} from '@/components/item/aspectRatio';
import {useArchiveQuery} from '@/hooks/useArchiveQuery';
import {useEnabledFields} from '@/hooks/useEnabledFields';
import {getItems} from '@/services/archive/items';
import {chooseColumnCount} from '@/services/browse/compareLayout';
import {hideDisabledFields} from '@/services/records/visibleFields';

import ComparePane from './ComparePane';

const ZOOM_FACTOR = 2;

type Props = {itemIds: string[]; onClose: () => void};

/** A pinch zooms one picture, and the buttons zoom them all. */
export default function CompareOverlay({itemIds, onClose}: Props) {
  const zoomsRef = useRef(new Map<string, ResumableZoomRefType | null>());
  const {enabledFields} = useEnabledFields();
  const {data: items = []} = useArchiveQuery(
    ['comparedItems', itemIds],
    archive => getItems(archive, itemIds),
  );
  const columnCount = chooseColumnCount(
    items.map(getAspectRatio),
    useWindowDimensions(),
  );

  function multiplyScales(factor: number) {
    zoomsRef.current.forEach(zoom =>
      zoom?.zoom(zoom.getState().scale * factor),
    );
  }

  return (
    <Overlay label="Compare" onClose={onClose}>
      <SafeView className="flex-1 bg-paper">
        <ScreenHeader title="Compare" onClose={onClose}>
          <IconButton
            label="Zoom out"
            icon="remove"
            isRepeatable
            onPress={() => multiplyScales(1 / ZOOM_FACTOR)}
            className="mr-1 bg-sheet"
          />
          <IconButton
            label="Zoom in"
            icon="add"
            isRepeatable
            onPress={() => multiplyScales(ZOOM_FACTOR)}
            className="bg-sheet"
          />
        </ScreenHeader>
        {chunk(items, columnCount).map((rowItems, rowIndex) => (
          <View key={rowIndex} className="flex-1 flex-row gap-2 px-2">
            {rowItems.map(item => (
              <ComparePane
                key={item.id}
                item={hideDisabledFields(item, enabledFields)}
                zoomRef={zoom => void zoomsRef.current.set(item.id, zoom)}
              />
            ))}
          </View>
        ))}
      </SafeView>
    </Overlay>
  );
}
