import sumBy from 'lodash/sumBy';
import {Marker, type LatLng} from 'react-native-maps';

import type {SystemMapProps} from '@/services/capabilities/places';
import {formatPinName} from '@/services/places/mapPins';

const CENTER_ANCHOR = {x: 0.5, y: 0.5};

// The clustering library takes any child with a `coordinate` for a marker.
type Props = Pick<SystemMapProps, 'cells' | 'renderPin' | 'onPressPin'> & {
  coordinate: LatLng;
};

export default function CellMarker({
  coordinate,
  cells,
  renderPin,
  onPressPin,
}: Props) {
  const itemCount = sumBy(cells, cell => cell.itemCount);
  if (itemCount === 0) return null;
  return (
    <Marker
      // Android draws a marker's view to a bitmap, so a new count remounts it.
      key={itemCount}
      accessibilityLabel={formatPinName(itemCount)}
      coordinate={coordinate}
      anchor={CENTER_ANCHOR}
      onPress={() => onPressPin(cells)}
    >
      {renderPin(itemCount)}
    </Marker>
  );
}
