import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import AppText from '@/components/common/AppText';
import SafeView from '@/components/common/SafeView';
import {openCollection} from '@/hooks/browse/openCollection';
import type {PlaceCounts} from '@/services/places/placeCounts';
import type {GeoBounds} from '@/services/search/itemQuery';
import {formatCount} from '@/utils/format';

import PlaceRow from './PlaceRow';

const NO_LOCATION = 'No location';

type Props = {
  counts: PlaceCounts;
  header: ReactNode;
  onShowOnMap: (bounds: GeoBounds) => void;
};

export default function PlaceList({counts, header, onShowOnMap}: Props) {
  const {places, unnamedCount, withoutLocationCount} = counts;
  return (
    <FlashList
      data={places}
      keyExtractor={place => place.name}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      renderItem={({item: {name, itemCount, bounds}}) => (
        <PlaceRow
          name={name}
          itemCount={itemCount}
          onOpen={() => openCollection(name, {placeName: name})}
          onShowOnMap={bounds ? () => onShowOnMap(bounds) : undefined}
        />
      )}
      ListHeaderComponent={
        <View>
          {header}
          {withoutLocationCount > 0 && (
            <PlaceRow
              name={NO_LOCATION}
              itemCount={withoutLocationCount}
              onOpen={() =>
                openCollection(NO_LOCATION, {withoutLocation: true})
              }
            />
          )}
        </View>
      }
      ListFooterComponent={
        <SafeView edges={['bottom']}>
          {unnamedCount > 0 && (
            <AppText variant="note" tone="soft" className="px-5 py-4">
              No place name yet for {formatCount(unnamedCount, 'reference')} on
              the map. Names are looked up when this device is online, or you
              can type your own.
            </AppText>
          )}
        </SafeView>
      }
    />
  );
}
