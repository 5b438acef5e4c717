/** A label's text is stored on its subject too, so that search finds both. */

import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import union from 'lodash/union';

import {isOneOf} from '@/services/database/bulkSql';
import type {Database} from '@/services/database/database';
import {findRecords, getRecords} from '@/services/database/recordRows';
import {items} from '@/services/database/schema/records';
import {
  isActiveRecord,
  type Item,
  type RecordChange,
} from '@/services/records/records';

const listLines = (item: Item) => item.recognisedText?.split('\n') ?? [];

const getSubjectId = (item: Item | null) =>
  item && isActiveRecord(item) ? item.labelForId : null;

/** The lines of `labels`, by the id of their subject. */
function groupLines(labels: Item[]): Map<string, string[]> {
  const groups = Object.entries(
    groupBy(labels.filter(getSubjectId), getSubjectId),
  );
  return new Map(groups.map(([id, group]) => [id, group.flatMap(listLines)]));
}

/** The lines that each of `subjectIds` takes from its labels. */
export async function getLabelLines(
  tx: Database,
  subjectIds: string[],
): Promise<Map<string, string[]>> {
  return groupLines(
    await findRecords(tx, 'item', isOneOf(items.labelForId, subjectIds)),
  );
}

/**
 * The subjects whose text must follow `changes`, which are already stored:
 * a label was read, linked, unlinked, deleted or restored.
 */
export async function listSubjectChanges(
  tx: Database,
  changes: RecordChange<Item>[],
): Promise<RecordChange<Item>[]> {
  const labelChanges = changes.filter(
    ({previous, next}) =>
      getSubjectId(previous) !== getSubjectId(next) ||
      (getSubjectId(next) && previous?.recognisedText !== next.recognisedText),
  );
  if (labelChanges.length === 0) return [];
  const removedLines = groupLines(
    labelChanges.flatMap(({previous}) => previous ?? []),
  );
  const subjectIds = union(
    [...removedLines.keys()],
    labelChanges.flatMap(({next}) => getSubjectId(next) ?? []),
  );
  const currentLines = await getLabelLines(tx, subjectIds);
  const subjects = await getRecords(tx, 'item', subjectIds);
  return subjects
    .filter(subject => !subject.deleted)
    .map(previous => {
      const lines = union(
        difference(listLines(previous), removedLines.get(previous.id) ?? []),
        currentLines.get(previous.id),
      );
      return {
        previous,
        next: {...previous, recognisedText: lines.join('\n') || null},
      };
    });
}
