/**
 * Uses expo-share-intent's module and not its hook, which forgets a share when
 * the app goes inactive and keeps only the last of two.
 */

import * as Linking from 'expo-linking';
import {getShareExtensionKey, ShareIntentModule} from 'expo-share-intent';
import {AppState, Platform} from 'react-native';
import {z} from 'zod';

import type {
  IncomingFile,
  ShareListener,
} from '@/services/capabilities/imports';
import type {Unsubscribe} from '@/services/capabilities/system';
import {logError} from '@/utils/errors';
import {isShareLink} from '@/utils/shareLink';
import {joinUri} from '@/utils/uri';

import {files} from '../storage/files';
import {isInCache} from './pickers';

const nameSchema = z.string().catch('Shared picture');
const iosFileSchema = z.object({path: z.string(), fileName: nameSchema});
const androidFileSchema = z.object({
  contentUri: z.string(),
  filePath: z.string().nullish(),
  fileName: nameSchema,
  fileSize: z.coerce.number().catch(0),
});

// For a single file, Android's list has a second entry that is not a file.
const shareSchema = z.object({
  files: z
    .array(z.union([iosFileSchema, androidFileSchema]).nullable().catch(null))
    .default([]),
});

/** For an image shared from memory, the extension leaves this second copy. */
const IOS_SCREENSHOT_NAME = /^screenshot_[\dA-F-]{36}\.png$/;

function removeUnusedCopy(uri: string): Promise<void> {
  return files
    .remove(uri)
    .catch((error: unknown) => logError(`Removing copy ${uri} failed`, error));
}

async function receiveIosFile(
  file: z.infer<typeof iosFileSchema>,
): Promise<IncomingFile> {
  if (IOS_SCREENSHOT_NAME.test(file.fileName)) {
    const copyUri = file.path.replace(/[^/]+$/, file.fileName);
    if (copyUri !== file.path) await removeUnusedCopy(copyUri);
  }
  return {name: file.fileName, uri: file.path, isTemporary: true};
}

/**
 * `filePath` is not read: it is either the user's own file, or a copy that
 * another shared file of the same name overwrites.
 */
async function receiveAndroidFile(
  file: z.infer<typeof androidFileSchema>,
): Promise<IncomingFile> {
  const pathUri = joinUri('file:/', ...(file.filePath ?? '').split('/'));
  if (isInCache(pathUri)) await removeUnusedCopy(pathUri);
  const {fileName: name, contentUri: uri, fileSize: size} = file;
  return {name, uri, size, isTemporary: false};
}

/** iOS sends JSON text, and Android an object. */
async function receiveFiles(payload: unknown): Promise<IncomingFile[]> {
  await ShareIntentModule?.clearShareIntent(getShareExtensionKey());
  const share = shareSchema.parse(
    typeof payload === 'string' ? JSON.parse(payload) : payload,
  );
  return Promise.all(
    share.files
      .filter(file => file !== null)
      .map(file =>
        'path' in file ? receiveIosFile(file) : receiveAndroidFile(file),
      ),
  );
}

/** Makes the module emit a pending share. Android needs no link for that. */
async function requestPendingShare(url = ''): Promise<unknown> {
  if (Platform.OS === 'android' || isShareLink(url)) {
    return ShareIntentModule?.getShareIntent(url);
  }
}

export function subscribeToShares(listener: ShareListener): Unsubscribe {
  const {onShare, onError} = listener;
  const requestShare = (url?: string) =>
    void requestPendingShare(url).catch(onError);
  const subscriptions = [
    ShareIntentModule?.addListener('onChange', ({value}) => {
      receiveFiles(value).then(onShare, onError);
    }),
    ShareIntentModule?.addListener('onError', ({value}) =>
      onError(new Error(value)),
    ),
    Linking.addEventListener('url', ({url}) => requestShare(url)),
    // Android can recreate the activity for a share while JavaScript keeps running.
    AppState.addEventListener('change', state => {
      if (state === 'active') requestShare();
    }),
  ];
  requestShare(Linking.getLinkingURL() ?? undefined);
  return () => subscriptions.forEach(subscription => subscription?.remove());
}
