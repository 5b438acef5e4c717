/** The words for each sync status. */

import type {SyncProvider} from '@/services/capabilities/sync';
import {toLocalTimestamp} from '@/utils/dates';
import {formatCount} from '@/utils/format';

import type {SyncBacklog} from './backlog';
import type {SyncProgress} from './syncRun';
import type {PauseReason, SyncStatus} from './syncStatus';

type ProviderKind = SyncProvider['kind'];
type UpToDateStatus = Extract<SyncStatus, {state: 'upToDate'}>;

export const STATUS_TITLES: Record<SyncStatus['state'], string> = {
  notSetUp: 'Not set up',
  syncing: 'Syncing',
  waitingForWifi: 'Waiting for Wi-Fi',
  paused: 'Syncing paused',
  upToDate: 'Up to date',
};

const PAUSE_MESSAGES: Record<PauseReason, string> = {
  full: 'The sync folder is full.',
  offline: 'You are offline.',
  unresponsive: 'The sync folder’s app is not responding. Open it once.',
  signedOut:
    'You are signed out of your cloud storage. Sign in, or reconnect it.',
  directoryGone: 'The sync folder is gone. Choose it again.',
  deviceFull: 'This device is low on space.',
  error: 'Something could not be read or saved.',
};

const PROVIDER_PAUSE_MESSAGES: Record<
  ProviderKind,
  Partial<typeof PAUSE_MESSAGES>
> = {
  icloud: {
    full: 'iCloud Drive is full.',
    directoryGone: 'Spolia’s folder in iCloud Drive is gone.',
  },
  directory: {},
};

const PROGRESS_WORDS: Record<SyncProgress['phase'], [string, string]> = {
  receiving: ['Receiving', 'change'],
  preparing: ['Preparing', 'change'],
  sending: ['Sending', 'change'],
  uploading: ['Uploading', 'file'],
  downloading: ['Downloading', 'file'],
  transferring: ['Transferring', 'file'],
};

export type SyncFix = 'reconnect' | 'downloadOnDemand';

/** What ends the pause, where trying again does not. */
export function getSyncFix(status: SyncStatus): SyncFix | null {
  if (status.state !== 'paused') return null;
  const {reason, backlog} = status;
  if (reason === 'directoryGone' || reason === 'signedOut') return 'reconnect';
  return reason === 'deviceFull' && backlog?.downloadCount
    ? 'downloadOnDemand'
    : null;
}

/** "1 reference is", "41 references are" */
function formatSubject(count: number, noun: string): string {
  return `${formatCount(count, noun)} ${count === 1 ? 'is' : 'are'}`;
}

export function describeLocalOnly(referenceCount: number): string {
  return `${formatSubject(referenceCount, 'reference')} only on this device.`;
}

function describeUnsent({localOnlyCount, unsentCount}: SyncBacklog) {
  if (localOnlyCount > 0) return describeLocalOnly(localOnlyCount);
  return (
    unsentCount > 0 &&
    `${formatSubject(unsentCount, 'change')} waiting to be sent.`
  );
}

function describeProgress({phase, remainingCount}: SyncProgress) {
  const [verb, noun] = PROGRESS_WORDS[phase];
  return `${verb} ${formatCount(remainingCount, noun)}…`;
}

function describeUpToDate(
  {syncedAtMs, backlog, tornRecordCount}: UpToDateStatus,
  kind: ProviderKind,
) {
  const time = toLocalTimestamp(syncedAtMs).slice(11, 16);
  const {missingCount, unsupportedCount, invalidCount} = backlog;
  return [
    // A chosen folder may be in no cloud at all, so this never says "backed up".
    `Saved to ${kind === 'icloud' ? 'iCloud Drive' : 'folder'} at ${time}.`,
    missingCount > 0 &&
      `${formatSubject(missingCount, 'picture')} still to come from another device.`,
    tornRecordCount > 0 &&
      `${formatSubject(tornRecordCount, 'change')} still to come from another device.`,
    unsupportedCount > 0 &&
      `Update Spolia to see ${formatCount(unsupportedCount, 'change')} made with a newer version.`,
    invalidCount > 0 &&
      `${formatSubject(invalidCount, 'change')} damaged in the sync folder and left out.`,
  ];
}

function listSentences(status: SyncStatus, kind: ProviderKind) {
  switch (status.state) {
    case 'notSetUp':
      return ['Your archive is only on this device.'];
    case 'syncing':
      return [
        status.progress
          ? describeProgress(status.progress)
          : 'Checking for changes…',
      ];
    case 'waitingForWifi': {
      const {downloadCount} = status.backlog;
      return [
        describeUnsent(status.backlog),
        downloadCount > 0 &&
          `${formatSubject(downloadCount, 'original')} waiting to download.`,
      ];
    }
    case 'paused':
      return [
        PROVIDER_PAUSE_MESSAGES[kind][status.reason] ??
          PAUSE_MESSAGES[status.reason],
        getSyncFix(status) === 'downloadOnDemand' &&
          'Your archive’s originals will not fit.',
        status.backlog && describeUnsent(status.backlog),
      ];
    case 'upToDate':
      return describeUpToDate(status, kind);
  }
}

export function describeStatus(status: SyncStatus, kind: ProviderKind): string {
  return listSentences(status, kind).filter(Boolean).join(' ');
}
