import CoordinatedFiles from '@/modules/coordinated-files';
import DocumentTree, {type DocumentTreeModule} from '@/modules/document-tree';

import {createBookmarkedTrees} from './bookmarkedTrees';

function createChosenTrees(): DocumentTreeModule {
  if (DocumentTree) return DocumentTree;
  if (CoordinatedFiles) return createBookmarkedTrees(CoordinatedFiles);
  throw new Error('Neither DocumentTree nor CoordinatedFiles is linked');
}

/** The directories outside the app that the user has chosen. */
export const chosenTrees = createChosenTrees();
