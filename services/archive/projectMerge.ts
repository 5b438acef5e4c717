/**
 * Makes one project of those that share a name. A rename or deletion may still
 * be on its way from another device, so a merge is reversed when one arrives.
 */

import {and, eq, ne, or} from 'drizzle-orm';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';

import {insertRows, isOneOf} from '@/services/database/bulkSql';
import type {Database} from '@/services/database/database';
import {findRecords} from '@/services/database/recordRows';
import {items} from '@/services/database/schema/records';
import {projectMoves} from '@/services/database/schema/sync';
import type {Item, Project, RecordChange} from '@/services/records/records';

import type {Archive} from './archive';
import {commitChanges} from './commitChanges';
import {getProjectNameKey} from './projects';

type ProjectsById = Map<string, Project>;

/** Follows merges from `id`. The bound stops a cycle in damaged records. */
function resolveProjectId(projects: ProjectsById, id: string): string {
  let resolvedId = id;
  for (let stepCount = 0; stepCount < projects.size; stepCount += 1) {
    const nextId = projects.get(resolvedId)?.mergedIntoId;
    if (nextId === undefined) break;
    resolvedId = nextId;
  }
  return resolvedId;
}

function listMerges(projects: ProjectsById) {
  return [...projects.values()]
    .filter(source => source.mergedIntoId !== undefined)
    .map(source => ({source, targetId: resolveProjectId(projects, source.id)}));
}

/** Deleting a project deletes only those that it was known to have replaced. */
function reviveOrphanedProjects(projects: ProjectsById) {
  for (const {source, targetId} of listMerges(projects)) {
    const target = projects.get(targetId);
    if (target?.deleted && !target.mergedIds?.includes(source.id)) {
      projects.set(source.id, {
        ...omit(source, 'mergedIntoId'),
        deleted: false,
      });
    }
  }
}

/** The newest survives, since an older one may since have been renamed. */
function mergeDuplicateNames(projects: ProjectsById) {
  const survivorIds = new Map<string, string>();
  for (const project of sortBy(
    [...projects.values()],
    'createdAt',
    'id',
  ).reverse()) {
    if (project.deleted) continue;
    const nameKey = getProjectNameKey(project.name);
    const mergedIntoId = survivorIds.get(nameKey);
    if (mergedIntoId === undefined) survivorIds.set(nameKey, project.id);
    else projects.set(project.id, {...project, deleted: true, mergedIntoId});
  }
}

function updateMergedIds(projects: ProjectsById) {
  for (const {source, targetId} of listMerges(projects)) {
    const target = projects.get(targetId);
    if (!target || target.deleted || target.mergedIds?.includes(source.id))
      continue;
    projects.set(targetId, {
      ...target,
      mergedIds: [...(target.mergedIds ?? []), source.id].sort(),
      coverItemId: target.coverItemId ?? source.coverItemId,
    });
  }
}

/** Removes and returns the moves whose merge no longer holds. */
async function removeStaleMoves(tx: Database, projects: ProjectsById) {
  const sources = await tx
    .selectDistinct({id: projectMoves.sourceId})
    .from(projectMoves);
  let moves: (typeof projectMoves.$inferSelect)[] = [];
  for (const {id} of sources) {
    const isStale = and(
      eq(projectMoves.sourceId, id),
      ne(projectMoves.targetId, resolveProjectId(projects, id)),
    );
    moves = moves.concat(
      await tx.delete(projectMoves).where(isStale).returning(),
    );
  }
  return new Map(moves.map(move => [move.itemId, move]));
}

async function moveItems(tx: Database, projects: ProjectsById) {
  const staleMoves = await removeStaleMoves(tx, projects);
  const mergedIds = listMerges(projects).map(({source}) => source.id);
  if (staleMoves.size === 0 && mergedIds.length === 0) return [];
  const isAffected = or(
    isOneOf(items.projectId, mergedIds),
    isOneOf(items.id, [...staleMoves.keys()]),
  );

  const changes: RecordChange<Item>[] = [];
  const moves: (typeof projectMoves.$inferInsert)[] = [];
  for (const item of await findRecords(tx, 'item', isAffected)) {
    const move = staleMoves.get(item.id);
    const sourceId =
      move?.targetId === item.projectId ? move.sourceId : item.projectId;
    if (sourceId === null) continue;
    const targetId = resolveProjectId(projects, sourceId);
    changes.push({previous: item, next: {...item, projectId: targetId}});
    if (targetId !== sourceId)
      moves.push({itemId: item.id, sourceId, targetId});
  }
  await insertRows(tx, projectMoves, moves);
  return changes;
}

/** Deterministic, so devices that merge at once write identical versions. */
export async function mergeSameNamedProjects(archive: Archive): Promise<void> {
  await commitChanges<Item | Project>(archive, 'background', async tx => {
    const storedProjects = await findRecords(tx, 'project');
    if (storedProjects.length === 0) return [];
    const projects = new Map(
      storedProjects.map(project => [project.id, project]),
    );
    reviveOrphanedProjects(projects);
    mergeDuplicateNames(projects);
    updateMergedIds(projects);
    return [
      ...storedProjects.map(previous => ({
        previous,
        next: projects.get(previous.id) ?? previous,
      })),
      ...(await moveItems(tx, projects)),
    ];
  });
}
