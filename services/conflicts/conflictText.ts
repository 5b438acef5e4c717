/** The two sides of a conflict, as users read them. */

import uniqWith from 'lodash/uniqWith';
import isEqual from 'lodash/isEqual';

import {BOARD_FORMATS, toBoardFormatId} from '@/constants/boardFormats';
import {FIELD_LABELS} from '@/constants/fields';
import {getTermLabel} from '@/constants/vocabulary';
import {getEditSwitch} from '@/services/merge/replacedEdits';
import {formatYear} from '@/services/records/caption';
import {getTagLabel, listFilingLabels} from '@/services/records/filing';
import type {Item, Project} from '@/services/records/records';
import {
  getKeyField,
  readRegisters,
  splitKey,
} from '@/services/records/registers';
import {formatCount} from '@/utils/format';

import type {Conflict} from './conflicts';

export type ConflictLine = {label: string; replaced: string; current: string};

/** By the prefix of a register's key. Any other value is text, a number or a switch. */
const FORMATTERS: Record<
  string,
  (value: never, projects: Project[]) => string | undefined
> = {
  filing: (item: Item) => listFilingLabels({...item, room: null}).join(' · '),
  typology: getTermLabel,
  room: getTermLabel,
  tags: getTagLabel,
  rating: (rating: number) => formatCount(rating, 'star'),
  years: ({year, yearEnd}: Item) =>
    [year, yearEnd]
      .filter(value => value !== null)
      .map(formatYear)
      .join('–'),
  date: ({capturedAt}: Item) => capturedAt.slice(0, 16).replace('T', ' '),
  position: ({lat, lng}: Item) =>
    [lat, lng].flatMap(degrees => degrees?.toFixed(4) ?? []).join(', '),
  projectIds: (id: string, projects) =>
    projects.find(project => project.id === id)?.name,
  format: (id: string) => BOARD_FORMATS[toBoardFormatId(id)].label,
  itemIds: () => 'On the Board',
  largeIds: () => 'On',
  wholeIds: () => 'On',
};

/** Values that have no short form in words. */
const NOUNS: Record<string, string> = {
  picture: 'adjustment',
  labelForId: 'link',
  coverItemId: 'cover',
  platePositions: 'order',
  cropPositions: 'crop',
};

function formatValue(
  prefix: string,
  value: unknown,
  projects: Project[],
): string {
  if (value == null) return 'None';
  if (typeof value === 'boolean') return value ? 'On' : 'Off';
  return (FORMATTERS[prefix] ?? String)(value as never, projects) || 'None';
}

export function describeConflict(
  {record, edits}: Conflict,
  projects: Project[],
): ConflictLine[] {
  const registers = readRegisters(record);
  const lines = edits.map(edit => {
    const [prefix] = splitKey(edit.key);
    const switchId = prefix === 'tags' ? getEditSwitch(record, edit) : null;
    const noun = NOUNS[prefix];
    return {
      label: switchId
        ? FIELD_LABELS[switchId]
        : (getKeyField(record.record, prefix)?.label ?? prefix),
      replaced: noun
        ? `The earlier ${noun}`
        : formatValue(prefix, edit.value, projects),
      current: noun
        ? `The later ${noun}`
        : formatValue(prefix, registers.get(edit.key), projects),
    };
  });
  return uniqWith(lines, isEqual);
}
