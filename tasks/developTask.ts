/** Items without a thumbnail are the queue, so it survives a restart. */

import {and, desc, eq, isNull, not} from 'drizzle-orm';
import throttle from 'lodash/throttle';

import {subscribeToChanges, type Archive} from '@/services/archive/archive';
import type {Unsubscribe} from '@/services/capabilities/system';
import {isOneOf} from '@/services/database/bulkSql';
import {getLocalValue, setLocalValue} from '@/services/database/localValues';
import {toRecord} from '@/services/database/recordRows';
import {items} from '@/services/database/schema/records';
import {getMediaUri, getOriginalFile} from '@/services/media/mediaFiles';
import {developItem, type DevelopServices} from '@/services/pictures/develop';
import type {Item} from '@/services/records/records';
import {logError} from '@/utils/errors';

import {createSerialRunner} from './serialRunner';

// Quick File opens before the work on its shot begins.
const START_DELAY_MS = 250;
const RETRY_INTERVAL_MS = 5 * 60_000;

type DevelopOptions = {
  /** Called for an item's first failure only, also across launches. */
  onFailure: (error: unknown) => void;
  /** Gains the items that failed or whose original has not arrived. */
  skippedIds?: Set<string>;
  signal?: AbortSignal;
};

/** Newest first, so that a fresh shot does not wait behind a backlog. */
async function findNextItem({db}: Archive, skippedIds: Set<string>) {
  const [row] = await db
    .select()
    .from(items)
    .where(
      and(
        isNull(items.thumbName),
        eq(items.deleted, false),
        not(isOneOf(items.id, [...skippedIds])),
      ),
    )
    .orderBy(desc(items.importedAt))
    .limit(1);
  return row ? toRecord('item', row) : null;
}

async function hasOriginal({files}: Archive, item: Item) {
  const uri = getMediaUri(files, getOriginalFile(item));
  return (await files.getInfo(uri)) !== null;
}

async function reportFailure(
  {db}: Archive,
  item: Item,
  error: unknown,
  onFailure: DevelopOptions['onFailure'],
) {
  const key = `developFailure.${item.id}`;
  if ((await getLocalValue(db, key)) === null) {
    onFailure(error);
    await setLocalValue(db, key, String(error));
  } else {
    logError(`Item ${item.id} failed to develop again`, error);
  }
}

export async function developQueuedItems(
  services: DevelopServices,
  {onFailure, skippedIds = new Set(), signal}: DevelopOptions,
): Promise<void> {
  const {archive} = services;
  while (!signal?.aborted) {
    const item = await findNextItem(archive, skippedIds);
    if (!item) return;
    try {
      if (await hasOriginal(archive, item)) await developItem(services, item);
      else skippedIds.add(item.id);
    } catch (error) {
      skippedIds.add(item.id);
      await reportFailure(archive, item, error, onFailure);
    }
  }
}

export function startDevelopTask(
  services: DevelopServices,
  onFailure: DevelopOptions['onFailure'],
): Unsubscribe {
  const skippedIds = new Set<string>();
  const controller = new AbortController();
  const options = {onFailure, skippedIds, signal: controller.signal};
  const requestRun = createSerialRunner(
    () => developQueuedItems(services, options),
    error => logError('The develop queue stopped until its next run', error),
  );
  const retryTimer = setInterval(() => {
    skippedIds.clear();
    requestRun();
  }, RETRY_INTERVAL_MS);
  const requestDelayedRun = throttle(requestRun, START_DELAY_MS, {
    leading: false,
  });
  const unsubscribe = subscribeToChanges(services.archive, requestDelayedRun);
  requestRun();

  return () => {
    controller.abort();
    clearInterval(retryTimer);
    requestDelayedRun.cancel();
    unsubscribe();
  };
}
