import {useLocalSearchParams} from 'expo-router';

import CollectionScreen from '@/components/browse/CollectionScreen';
import MissingCollection from '@/components/browse/MissingCollection';
import RenameButton from '@/components/browse/RenameButton';
import {parseCollectionParams} from '@/services/browse/collectionParams';
import {findSharedName} from '@/services/browse/sharedNames';

export default function CollectionRoute() {
  const collection = parseCollectionParams(useLocalSearchParams());
  if (!collection) return <MissingCollection title="This link does not work" />;
  const sharedName = findSharedName(collection.scope);
  return (
    <CollectionScreen
      {...collection}
      headerButton={sharedName && <RenameButton {...sharedName} />}
      emptyMessage="References appear here when you tag them."
    />
  );
}
