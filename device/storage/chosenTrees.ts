import CoordinatedFiles from '@/modules/coordinated-files';
import DocumentTree from '@/modules/document-tree';

import {createBookmarkedTrees, type ChosenTrees} from './bookmarkedTrees';

function createChosenTrees(): ChosenTrees {
  if (DocumentTree) return DocumentTree;
  if (CoordinatedFiles) return createBookmarkedTrees(CoordinatedFiles);
  throw new Error('Neither DocumentTree nor CoordinatedFiles is linked');
}

/** The directories outside the app that the user has chosen. */
export const chosenTrees = createChosenTrees();
