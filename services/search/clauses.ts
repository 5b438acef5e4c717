/** A list of clauses as SQL, as labelled choices, and after a tap on a choice. */

import {and, or, sql, type SQL} from 'drizzle-orm';
import groupBy from 'lodash/groupBy';

import type {RecordOf} from '@/services/records/records';
import {toNameKey} from '@/utils/foldText';

import type {FilterContext} from './filterKinds';
import {findFilter} from './filters';

export type Clause = RecordOf<'savedSearch'>['clauses'][number];

/** One value of a clause. */
export type Choice = {filter: string; value: string; isNegated: boolean};

/** A negated clause matches the items that have none of its values. */
export function buildClauseCondition({
  filter: filterId,
  values,
  isNegated,
}: Clause): SQL {
  const filter = findFilter(filterId);
  // Skipping the clause would show items that the search may exclude.
  if (!filter) return sql`FALSE`;
  const conditions = values.map(
    value => sql`(${filter.buildCondition(value)})`,
  );
  const combine = filter.combine === 'all' && !isNegated ? and : or;
  const condition = combine(...conditions) ?? sql`FALSE`;
  // Unlike NOT, this is true for a null column.
  return isNegated ? sql`${condition} IS NOT TRUE` : condition;
}

export function toChoices(clauses: Clause[]): Choice[] {
  return clauses.flatMap(({filter, values, isNegated = false}) =>
    values.map(value => ({filter, value, isNegated})),
  );
}

function toClauses(choices: Choice[]): Clause[] {
  const groups = groupBy(choices, choice => [choice.filter, choice.isNegated]);
  return (Object.values(groups) as [Choice, ...Choice[]][]).map(group => ({
    filter: group[0].filter,
    values: group.map(choice => choice.value),
    isNegated: group[0].isNegated,
  }));
}

/** True whether or not either is negated. */
export function isSameValue(first: Choice, second: Choice): boolean {
  return (
    first.filter === second.filter &&
    toNameKey(first.value) === toNameKey(second.value)
  );
}

export function removeChoice(clauses: Clause[], choice: Choice): Clause[] {
  return toClauses(
    toChoices(clauses).filter(other => !isSameValue(other, choice)),
  );
}

/** It replaces its opposite, and any other value of a filter that allows one. */
export function addChoice(clauses: Clause[], choice: Choice): Clause[] {
  const allowsOne = findFilter(choice.filter)?.combine === 'one';
  const isReplaced = ({filter, isNegated}: Clause) =>
    allowsOne && filter === choice.filter && isNegated === choice.isNegated;
  const otherClauses = removeChoice(clauses, choice).filter(
    clause => !isReplaced(clause),
  );
  return toClauses([...toChoices(otherClauses), choice]);
}

export function isFilterEnabled(
  filterId: string,
  {enabledFields}: FilterContext,
): boolean {
  const switchId = findFilter(filterId)?.switchId;
  return !switchId || enabledFields.includes(switchId);
}

/** Undefined for a choice of a disabled field or a deleted project. */
export function formatChoice(
  {filter: filterId, value, isNegated}: Choice,
  context: FilterContext,
): string | undefined {
  if (!isFilterEnabled(filterId, context)) return undefined;
  const filter = findFilter(filterId);
  const label = filter?.formatValue(value, context);
  if (label === undefined || !isNegated) return label;
  return filter?.formatNegated?.(label, value) ?? `Not ${label}`;
}

/** The choices of `clauses` that can be shown, with their labels. */
export function listVisibleChoices(clauses: Clause[], context: FilterContext) {
  return toChoices(clauses).flatMap(choice => {
    const label = formatChoice(choice, context);
    return label === undefined ? [] : {...choice, label};
  });
}

export function removeHiddenChoices(
  clauses: Clause[],
  context: FilterContext,
): Clause[] {
  return toClauses(listVisibleChoices(clauses, context));
}
