import {Component} from 'react';
import {Pressable, View} from 'react-native';
import type {MapMarkerProps, MapViewProps, Region} from 'react-native-maps';

/** Like the native map, it reports each region that it has moved to. */
export default class MapView extends Component<MapViewProps> {
  componentDidMount() {
    this.props.onMapReady?.();
  }

  animateToRegion(region: Region) {
    if (region.latitudeDelta > 180 || region.longitudeDelta > 360) {
      throw new Error('Invalid Region');
    }
    this.props.onRegionChangeComplete?.(region, {isGesture: false});
  }

  render() {
    return <View testID="system-map">{this.props.children}</View>;
  }
}

export function Marker({
  accessibilityLabel,
  onPress,
  children,
}: MapMarkerProps) {
  return (
    <Pressable role="button" aria-label={accessibilityLabel} onPress={onPress}>
      {children}
    </Pressable>
  );
}
