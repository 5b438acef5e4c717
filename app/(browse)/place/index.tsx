import NoMatches from '@/components/browse/NoMatches';
import PlaceBrowser from '@/components/places/PlaceBrowser';
import {usePlaces} from '@/hooks/places/usePlaces';

export default function PlaceRoute() {
  const {hasNoMatches, ...places} = usePlaces();
  return hasNoMatches ? <NoMatches /> : <PlaceBrowser {...places} />;
}
