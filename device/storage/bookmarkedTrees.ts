import trimEnd from 'lodash/trimEnd';

import type {CoordinatedFilesModule} from '@/modules/coordinated-files';
import type {DocumentTreeModule} from '@/modules/document-tree';
import {joinUri} from '@/utils/uri';

export type ChosenTrees = DocumentTreeModule & {
  evictFile?(treeUri: string, path: string): Promise<boolean>;
};

/** Directories chosen in Files on iOS, behind the interface of Android's trees. */
export function createBookmarkedTrees(
  files: CoordinatedFilesModule,
): ChosenTrees {
  // Resolved for each call, so that a removed root is neither listed as empty
  // nor created again by a write.
  async function resolveUri(treeUri: string, path: string) {
    const rootUri = await files.resolveBookmark(treeUri);
    if (!rootUri) throw new Error(`No directory exists for treeUri ${treeUri}`);
    return joinUri(trimEnd(rootUri, '/'), ...path.split('/'));
  }

  return {
    pickTree: () => files.pickDirectory(),
    refreshTree: async treeUri => Boolean(await files.resolveBookmark(treeUri)),

    async listDirectory(treeUri, path) {
      const entries = await files.listDirectory(
        await resolveUri(treeUri, path),
      );
      return entries.map(entry => ({size: null, modifiedAtMs: null, ...entry}));
    },

    readText: async (treeUri, path) =>
      files.readText(await resolveUri(treeUri, path)),
    copyFromTree: async (treeUri, path, destinationUri) =>
      files.copyFile(await resolveUri(treeUri, path), destinationUri),
    writeText: async (treeUri, path, text) =>
      files.writeText(await resolveUri(treeUri, path), text),

    async copyToTree(treeUri, path, sourceUri) {
      if (!(await files.copyFile(sourceUri, await resolveUri(treeUri, path)))) {
        throw new Error(`No file exists at sourceUri ${sourceUri}`);
      }
    },

    evictFile: async (treeUri, path) =>
      files.evictFile(await resolveUri(treeUri, path)),
    removeEntry: async (treeUri, path) =>
      files.removeFile(await resolveUri(treeUri, path)),
  };
}
