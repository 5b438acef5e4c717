import pLimit from 'p-limit';

import {
  SyncPausedError,
  type SyncProvider,
  type SyncStore,
} from '@/services/capabilities/sync';
import {MEDIA_PATH} from '@/services/sync/storePaths';
import {hasErrorCode, isDiskFullError} from '@/utils/errors';

import type {ChosenTrees} from '../storage/bookmarkedTrees';

const NO_MEDIA_NAME = '.nomedia';

function rethrowNativeError(error: unknown): never {
  const isUnresponsive = hasErrorCode(error, 'ERR_PROVIDER_UNAVAILABLE');
  throw isUnresponsive ? new SyncPausedError('unresponsive', error) : error;
}

function openStore(tree: ChosenTrees, treeUri: string): SyncStore {
  // Providers report a removed tree with any of several exceptions.
  async function rethrowTreeError(error: unknown): Promise<never> {
    const isAvailable = await tree
      .refreshTree(treeUri)
      .catch(rethrowNativeError);
    if (!isAvailable) throw new SyncPausedError('directoryGone', error);
    return rethrowNativeError(error);
  }

  function rethrowWriteError(error: unknown): Promise<never> {
    if (isDiskFullError(error)) throw new SyncPausedError('full', error);
    return rethrowTreeError(error);
  }

  let isHiddenFromGallery = false;

  // Android's gallery apps would show the archive, and upload it elsewhere.
  async function writeNoMediaFile() {
    if (isHiddenFromGallery) return;
    const entries = await tree.listDirectory(treeUri, MEDIA_PATH);
    if (!entries.some(entry => entry.name === NO_MEDIA_NAME)) {
      await tree.writeText(treeUri, `${MEDIA_PATH}/${NO_MEDIA_NAME}`, '');
    }
    isHiddenFromGallery = true;
  }
  const enqueueNoMediaWrite = pLimit(1);

  return {
    async getStatus() {
      const isAvailable = await tree
        .refreshTree(treeUri)
        .catch(rethrowNativeError);
      // The framework does not say whether a provider has uploaded a file.
      return {
        pauseReason: isAvailable ? null : 'directoryGone',
        pendingPaths: [],
      };
    },
    listDirectory: path =>
      tree.listDirectory(treeUri, path).catch(rethrowTreeError),
    getRecord: path => tree.readText(treeUri, path).catch(rethrowTreeError),
    getFile: (path, destinationUri) =>
      tree.copyFromTree(treeUri, path, destinationUri).catch(rethrowTreeError),
    putRecord: (path, text) =>
      tree.writeText(treeUri, path, text).catch(rethrowWriteError),
    putFile: (path, sourceUri) =>
      enqueueNoMediaWrite(writeNoMediaFile)
        .then(() => tree.copyToTree(treeUri, path, sourceUri))
        .catch(rethrowWriteError),
    evictFile: async path =>
      tree.evictFile?.(treeUri, path).catch(rethrowTreeError) ?? false,
    removeFile: path => tree.removeEntry(treeUri, path).catch(rethrowTreeError),
  };
}

export function createDirectoryProvider(tree: ChosenTrees): SyncProvider {
  return {
    kind: 'directory',
    async chooseLocation() {
      const chosenTree = await tree.pickTree();
      return chosenTree && {id: chosenTree.uri, name: chosenTree.name};
    },
    openStore: location => openStore(tree, location.id),
  };
}
