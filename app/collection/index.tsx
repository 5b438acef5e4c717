import {useLocalSearchParams} from 'expo-router';

import CollectionScreen from '@/components/browse/CollectionScreen';
import MissingCollection from '@/components/browse/MissingCollection';
import {parseCollectionParams} from '@/services/browse/collectionParams';

export default function CollectionRoute() {
  const collection = parseCollectionParams(useLocalSearchParams());
  if (!collection) return <MissingCollection title="This link does not work" />;
  return (
    <CollectionScreen
      {...collection}
      emptyMessage="References appear here when you tag them."
    />
  );
}
