import isEmpty from 'lodash/isEmpty';

import LoadingRows from '@/components/browse/LoadingRows';
import NoMatches from '@/components/browse/NoMatches';
import ReferenceList from '@/components/browse/ReferenceList';
import EmptyState from '@/components/common/EmptyState';
import {useReferenceTree} from '@/hooks/browse/useReferenceTree';

export default function ReferenceRoute() {
  const tree = useReferenceTree();
  if (!tree) return <LoadingRows />;
  if (tree.itemCount > 0) return <ReferenceList tree={tree} />;
  if (!isEmpty(tree.query)) return <NoMatches />;
  return (
    <EmptyState
      icon="pricetags-outline"
      title="Nothing filed yet"
      message="Capture or import a reference, and it appears here under Building, Element or Graphic."
    />
  );
}
