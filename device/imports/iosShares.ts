/**
 * Uses expo-share-intent's module and not its hook, which forgets a share when
 * the app goes inactive and keeps only the last of two.
 */

import * as Linking from 'expo-linking';
import {getShareExtensionKey, ShareIntentModule} from 'expo-share-intent';
import partition from 'lodash/partition';
import {z} from 'zod';

import {SHARED_TEXT_FILE_NAME} from '@/constants/shareExtension';
import type {
  IncomingFile,
  ShareListener,
} from '@/services/capabilities/imports';
import type {Unsubscribe} from '@/services/capabilities/system';
import {logError} from '@/utils/errors';
import {isShareLink} from '@/utils/shareLink';

import {files} from '../storage/files';

const attachmentSchema = z.object({
  path: z.string(),
  fileName: z.string().catch('Shared picture'),
});
const shareSchema = z.object({files: z.array(attachmentSchema).default([])});

type Attachment = z.infer<typeof attachmentSchema>;

/** For an image shared from memory, the extension leaves this second copy. */
const SCREENSHOT_NAME = /^screenshot_[\dA-F-]{36}\.png$/;

function removeUnusedCopy(uri: string): Promise<void> {
  return files
    .remove(uri)
    .catch((error: unknown) => logError(`Removing copy ${uri} failed`, error));
}

async function receiveFile({
  path,
  fileName,
}: Attachment): Promise<IncomingFile> {
  if (SCREENSHOT_NAME.test(fileName)) {
    const copyUri = path.replace(/[^/]+$/, fileName);
    if (copyUri !== path) await removeUnusedCopy(copyUri);
  }
  return {name: fileName, uri: path, isTemporary: true};
}

async function receiveText({path}: Attachment): Promise<string> {
  const text = new TextDecoder().decode(await files.readBytes(path));
  await removeUnusedCopy(path);
  return text;
}

async function receiveShare(json: string, {onShare}: ShareListener) {
  await ShareIntentModule?.clearShareIntent(getShareExtensionKey());
  const [textAttachments, fileAttachments] = partition(
    shareSchema.parse(JSON.parse(json)).files,
    {fileName: SHARED_TEXT_FILE_NAME},
  );
  const texts = await Promise.all(textAttachments.map(receiveText));
  const sharedFiles = await Promise.all(fileAttachments.map(receiveFile));
  onShare(sharedFiles, texts.join('\n').trim());
}

/** Makes the module emit the share that `url` announces. */
async function requestPendingShare(url: string): Promise<unknown> {
  if (isShareLink(url)) return ShareIntentModule?.getShareIntent(url);
}

export function subscribeToIosShares(listener: ShareListener): Unsubscribe {
  const {onError} = listener;
  const requestShare = (url: string) =>
    void requestPendingShare(url).catch(onError);
  const subscriptions = [
    ShareIntentModule?.addListener('onChange', ({value}) => {
      receiveShare(value, listener).catch(onError);
    }),
    ShareIntentModule?.addListener('onError', ({value}) =>
      onError(new Error(value)),
    ),
    Linking.addEventListener('url', ({url}) => requestShare(url)),
  ];
  requestShare(Linking.getLinkingURL() ?? '');
  return () => subscriptions.forEach(subscription => subscription?.remove());
}
