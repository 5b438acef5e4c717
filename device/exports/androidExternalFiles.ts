import type {DocumentTreeModule} from '@/modules/document-tree';
import type {ExternalFiles} from '@/services/capabilities/exports';

export function createAndroidExternalFiles(
  trees: DocumentTreeModule,
): ExternalFiles {
  return {
    pickDirectory: () => trees.pickTree(),
    listDirectory: (...args) => trees.listDirectory(...args),
    readFile: (...args) => trees.copyFromTree(...args),
    writeFile: (...args) => trees.copyToTree(...args),
  };
}
