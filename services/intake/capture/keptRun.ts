/** Keep: a run whose shots take their description from one kept shot. */

import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import type {Archive} from '@/services/archive/archive';
import {updateItems} from '@/services/archive/items';
import type {Item} from '@/services/records/records';
import {
  diffRegisters,
  readRegisters,
  writeRegisters,
} from '@/services/records/registers';

import type {Run} from './runs';

const FILING_FIELDS = ['type', 'category', 'value', 'typology'] as const;
const DESCRIPTION_FIELDS = [
  'tags',
  'title',
  'author',
  'year',
  'yearEnd',
] as const;
const SHARED_FIELDS = [...DESCRIPTION_FIELDS, 'projectIds'];

export type KeptRun = Run & {
  keptId: string;
  /** The shots taken since the kept one, without labels. */
  shotIds: string[];
  /** As it was at Keep, so that refiling any one shot changes no other. */
  filing: ReturnType<typeof pickRunFiling>;
  /** The camera's project at Keep, which lasts only while it stays chosen. */
  presetProjectId: string | null;
};

export const pickRunFiling = (item: Item) => pick(item, FILING_FIELDS);
export const pickRunDescription = (item: Item) =>
  pick(item, DESCRIPTION_FIELDS);

/** What the next shot of `run` starts with. `keptItem` is null once purged. */
export function getRunFields(
  run: KeptRun,
  keptItem: Item | null,
): Partial<Item> {
  if (!keptItem) return run.filing;
  return {
    ...run.filing,
    ...pickRunDescription(keptItem),
    projectIds: keptItem.projectIds.filter(id => id !== run.presetProjectId),
  };
}

/**
 * Repeats an edit of the kept shot's description or projects on `shotIds`.
 * A shot that has been given a value of its own keeps it.
 */
export async function propagateEdit(
  archive: Archive,
  shotIds: string[],
  previous: Item,
  next: Item,
): Promise<void> {
  const changes = diffRegisters(previous, {
    ...previous,
    ...pick(next, SHARED_FIELDS),
  });
  if (changes.length === 0) return;
  await updateItems(archive, shotIds, shot => {
    const registers = readRegisters(shot, SHARED_FIELDS);
    return writeRegisters(
      shot,
      changes
        .filter(({key, before}) => isEqual(registers.get(key), before))
        .map(({key, after}) => ({key, value: after})),
    );
  });
}
