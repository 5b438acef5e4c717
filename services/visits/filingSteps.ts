/** The steps of To file, and the corrections that a user can make to them. */

import difference from 'lodash/difference';
import intersection from 'lodash/intersection';

import type {Archive} from '@/services/archive/archive';

import {listVisitsAround} from './findVisits';

const BATCH_GROWTH = 8;

export type FilingStep = {
  /** The whole visit, filed items included. */
  visitIds: string[];
  /** Those that were waiting when To file opened. Never empty. */
  pendingIds: string[];
};

/** A step for each visit among `unfiledIds`, in their order, up to `limit` steps. */
export async function listFilingSteps(
  archive: Archive,
  unfiledIds: string[],
  limit = Infinity,
): Promise<FilingStep[]> {
  const remainingIds = new Set(unfiledIds);
  const visitsByItemId = new Map<string, string[]>();
  const steps: FilingStep[] = [];
  for (const itemId of remainingIds) {
    if (steps.length >= limit) break;
    if (!visitsByItemId.has(itemId)) {
      for (const ids of await listVisitsAround(archive, itemId)) {
        ids.forEach(id => visitsByItemId.set(id, ids));
      }
    }
    const visitIds = visitsByItemId.get(itemId) ?? [itemId];
    const pendingIds = visitIds.filter(id => remainingIds.has(id));
    pendingIds.forEach(id => remainingIds.delete(id));
    steps.push({visitIds, pendingIds});
  }
  return steps;
}

export type BatchRequest = {itemIds: string[]; limit: number};

/** `nextRequest` is for a larger batch of the other items, or null after the last. */
export async function loadStepBatch(
  archive: Archive,
  {itemIds, limit}: BatchRequest,
): Promise<{steps: FilingStep[]; nextRequest: BatchRequest | null}> {
  const steps = await listFilingSteps(archive, itemIds, limit);
  const groupedIds = new Set(steps.flatMap(step => step.pendingIds));
  const remainingIds = itemIds.filter(id => !groupedIds.has(id));
  const nextRequest = {itemIds: remainingIds, limit: limit * BATCH_GROWTH};
  return {steps, nextRequest: remainingIds.length > 0 ? nextRequest : null};
}

/** The step without `movedIds`, then a step of them. */
export function splitStep(step: FilingStep, movedIds: string[]): FilingStep[] {
  return [
    difference(step.visitIds, movedIds),
    intersection(step.visitIds, movedIds),
  ]
    .map(visitIds => ({
      visitIds,
      pendingIds: intersection(step.pendingIds, visitIds),
    }))
    .filter(({pendingIds}) => pendingIds.length > 0);
}

export function joinSteps(steps: FilingStep[]): FilingStep {
  return {
    visitIds: steps.flatMap(step => step.visitIds),
    pendingIds: steps.flatMap(step => step.pendingIds),
  };
}

export function createSingleSteps(itemIds: string[]): FilingStep[] {
  return itemIds.map(id => ({visitIds: [id], pendingIds: [id]}));
}
