/** What a restore did, counted from the changes that it stored. */

import {
  addToCounts,
  describeCounts,
  sumCounts,
  type RecordCounts,
} from '@/services/archive/recordCounts';
import type {SkippedItem} from '@/services/export/skippedItems';
import {isActiveRecord, type RecordChange} from '@/services/records/records';
import {diffRegisters} from '@/services/records/registers';
import {formatCount} from '@/utils/format';

import type {Reversion} from './revertRecords';

export type RestoreSummary = {
  /** Records that are in Browse now, and were not before. */
  restored: RecordCounts;
  /** Records that came back into Recently deleted, where the backup had them. */
  trashed: RecordCounts;
  /** Records that took later changes from the backup. */
  updated: RecordCounts;
  /** Records that went back to the backup's version. */
  reverted: RecordCounts;
  reversions: Reversion[];
  /** What the user chose not to bring back, and not to revert. */
  leftDeleted: RecordCounts;
  leftChanged: RecordCounts;
  /** Items that had a missing or damaged file on this device. */
  repairedIds: Set<string>;
  skipped: SkippedItem[];
};

export function createRestoreSummary(): RestoreSummary {
  return {
    restored: {},
    trashed: {},
    updated: {},
    reverted: {},
    reversions: [],
    leftDeleted: {},
    leftChanged: {},
    repairedIds: new Set(),
    skipped: [],
  };
}

export function addChanges(
  summary: RestoreSummary,
  merges: RecordChange[],
  edits: RecordChange[],
): void {
  for (const change of [...merges, ...edits]) {
    const {previous, next} = change;
    if (isActiveRecord(next) && !(previous && isActiveRecord(previous))) {
      addToCounts(summary.restored, next);
    } else if (previous === null || previous.deleted) {
      addToCounts(summary.trashed, next);
    } else if (edits.includes(change)) {
      addToCounts(summary.reverted, next);
      summary.reversions.push({
        id: next.id,
        changes: diffRegisters(previous, next),
      });
    } else if (diffRegisters(previous, next).length > 0) {
      addToCounts(summary.updated, next);
    }
  }
}

function formatSentence(label: string, counts: RecordCounts) {
  return sumCounts(counts) > 0 && `${label}: ${describeCounts(counts)}.`;
}

export function describeRestore(summary: RestoreSummary) {
  const {item: itemCount, ...otherCounts} = summary.restored;
  const {restored, updated, reverted, skipped} = summary;
  const changeSentences = [
    formatSentence(itemCount ? 'Also restored' : 'Restored', otherCounts),
    formatSentence('Restored to Recently deleted', summary.trashed),
    formatSentence('Updated with later changes', updated),
    formatSentence('Back to the backup’s version', reverted),
    formatSentence('Files repaired', {item: summary.repairedIds.size}),
    [restored, updated, reverted].some(({settings}) => settings) &&
      'Your choice of fields is back.',
  ].filter(Boolean);
  const otherSentences = [
    formatSentence('Left deleted', summary.leftDeleted),
    formatSentence('Kept with your later changes', summary.leftChanged),
    skipped.length > 0 &&
      `No original for ${formatCount(skipped.length, 'reference')}:`,
  ].filter(Boolean);

  const message = [...changeSentences, ...otherSentences].join('\n');
  if (itemCount) {
    const title = `${formatCount(itemCount, 'reference')} restored`;
    return {title, message: message || undefined};
  }
  if (changeSentences.length > 0) return {title: 'Archive restored', message};
  if (message) return {title: 'Nothing was restored', message};
  return {
    title: 'Already up to date',
    message: 'This device has everything in that archive.',
  };
}
