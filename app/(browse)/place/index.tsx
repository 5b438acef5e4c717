import NoMatches from '@/components/browse/NoMatches';
import PlaceBrowser from '@/components/place/PlaceBrowser';
import {usePlaces} from '@/hooks/place/usePlaces';

export default function PlaceRoute() {
  const {hasNoMatches, ...places} = usePlaces();
  return hasNoMatches ? <NoMatches /> : <PlaceBrowser {...places} />;
}
