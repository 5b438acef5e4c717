/** An entry of the filter registry, and the kinds of filter that recur. */

import {sql, type SQL} from 'drizzle-orm';

import {FIELD_LABELS, type OptionalField} from '@/constants/fields';
import {getTermLabel} from '@/constants/vocabulary';
import {toNameKey} from '@/utils/foldText';

import {
  GROUPINGS,
  mergeSpellings,
  sortByCount,
  type Grouping,
  type KeyCount,
} from './groupings';

/** The stored data that decides what a choice is called, and if it shows. */
export type FilterContext = {
  enabledFields: readonly string[];
  projects: {id: string; name: string}[];
};

export type Filter = {
  label: string;
  /** The switch in Settings that hides the filter. */
  switchId?: OptionalField;
  /** Several values are alternatives, unless `all` must be present or only `one` is allowed. */
  combine?: 'all' | 'one';
  /** True for the rows of `itemIndex` that have `value`. */
  buildCondition: (value: string) => SQL;
  /** What its choices are counted by. Without one it is not in the Filter sheet. */
  grouping?: Grouping;
  /** Turns the grouping's counts into choices. By default, commonest first. */
  listChoices?: (groups: KeyCount[]) => KeyCount[];
  /** Undefined hides the value. */
  formatValue: (value: string, context: FilterContext) => string | undefined;
  /** By default, "Not" before the label. */
  formatNegated?: (label: string, value: string) => string;
};

export const describeSwitch = (switchId: OptionalField) => ({
  switchId,
  label: FIELD_LABELS[switchId],
});

/** For values that are ids. */
export function createIdFilter(grouping: Grouping) {
  const {expression, isList} = GROUPINGS[grouping];
  return {
    grouping,
    buildCondition: (id: string) =>
      isList
        ? sql`instr(${expression}, ${JSON.stringify(id)})`
        : sql`${expression} = ${id}`,
  };
}

export const createTermFilter = (grouping: Grouping) => ({
  ...createIdFilter(grouping),
  formatValue: getTermLabel,
});

/** For typed names, which match in any case and with any accents. */
export function createNameFilter(grouping: Grouping, keyColumn: Grouping) {
  const {expression, isList} = GROUPINGS[keyColumn];
  return {
    grouping,
    buildCondition: (name: string) =>
      isList
        ? sql`${expression} NOTNULL AND EXISTS (
            SELECT 1 FROM json_each(${expression}) WHERE atom = ${toNameKey(name)})`
        : sql`${expression} = ${toNameKey(name)}`,
    listChoices: (groups: KeyCount[]) => sortByCount(mergeSpellings(groups)),
    formatValue: (name: string) => name,
  };
}

export const FLAG_VALUE = '1';

/** For a property that an item has or lacks. Its one value is `FLAG_VALUE`. */
export const createFlagFilter = (grouping: Grouping, label: string) => ({
  label,
  grouping,
  buildCondition: () => GROUPINGS[grouping].expression,
  listChoices: (groups: KeyCount[]) =>
    groups.filter(({key}) => key === FLAG_VALUE),
  formatValue: () => label,
});
