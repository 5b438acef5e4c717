import {useRef, useState} from 'react';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import Icon from '@/components/common/Icon';
import Overlay from '@/components/common/Overlay';
import SafeView from '@/components/common/SafeView';
import ScreenHeader from '@/components/common/ScreenHeader';
import {useSnapshotQuery} from '@/hooks/filing/useSnapshotQuery';
import {useItem} from '@/hooks/useItem';
import type {Size} from '@/services/capabilities/media';
import type {GeoPoint} from '@/services/capabilities/places';
import {listOverviewCells} from '@/services/places/mapCells';
import {countItemsByPlace} from '@/services/places/placeCounts';
import {getPosition} from '@/services/places/positionEdits';

import PlaceMap, {type PlaceMapHandle} from './PlaceMap';

const TITLE = 'Choose on the map';

type Props = {
  /** The map starts at this item's position, if it has one. */
  itemId: string | null;
  onPick: (position: GeoPoint) => void;
  onClose: () => void;
};

export default function PositionPicker({itemId, onPick, onClose}: Props) {
  const mapRef = useRef<PlaceMapHandle>(null);
  const [size, setSize] = useState<Size>();
  const item = useItem(itemId);
  const mapData = useSnapshotQuery(async archive => ({
    overview: {query: {}, cells: await listOverviewCells(archive, {})},
    places: (await countItemsByPlace(archive, {})).places,
  }));

  function pickCenter() {
    if (mapRef.current) onPick(mapRef.current.getCenter());
  }

  return (
    <Overlay label={TITLE} onClose={onClose}>
      <SafeView className="flex-1 bg-paper">
        <ScreenHeader title={TITLE} onClose={onClose}>
          <Button label="Apply" onPress={pickCenter} />
        </ScreenHeader>
        <AppText variant="note" tone="soft" className="px-5 pb-3">
          Move the map until the spot is under the cross.
        </AppText>
        <View
          role="group"
          aria-label="Map"
          onLayout={({nativeEvent: {layout}}) =>
            setSize({width: layout.width, height: layout.height})
          }
          className="flex-1 overflow-hidden border-t border-rule"
        >
          {mapData && size && item && (
            <PlaceMap
              ref={mapRef}
              size={size}
              {...mapData}
              isPicker
              initialCenter={getPosition(item)}
            />
          )}
          <View
            pointerEvents="none"
            className="absolute inset-0 items-center justify-center"
          >
            <Icon name="add-outline" size={72} />
          </View>
        </View>
      </SafeView>
    </Overlay>
  );
}
