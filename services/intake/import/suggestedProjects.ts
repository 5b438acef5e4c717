/** The projects that an import's directories and albums could become. */

import countBy from 'lodash/countBy';

import {MAX_PROJECT_NAME_LENGTH} from '@/constants/limits';
import {normalizeLine} from '@/utils/normalizeLine';

import type {ImportOutcome} from './outcomes';
import {truncateText} from './textLimits';

/** Names that a camera, a system or an export chose. */
const GENERATED_NAME =
  /^(|DCIM|\d{3}[A-Z_]{5}|Camera( Roll)?|Recents|Downloads?|Pictures|Photos|Import|Archive|Google (Ph|F)otos|Photos from \d{4}|takeout-.*|references-[\d-]+)$/;

export type SuggestedProject = {
  directoryPath: string;
  name: string;
  itemIds: string[];
};

/** One for each directory, with the items in it and in its subdirectories. */
export function suggestProjects(outcomes: ImportOutcome[]): SuggestedProject[] {
  const idsByPath = new Map<string, Set<string>>();
  for (const {directoryPath, itemId} of outcomes) {
    if (!directoryPath || !itemId) continue;
    directoryPath.split('/').forEach((segment, index, segments) => {
      if (GENERATED_NAME.test(normalizeLine(segment))) return;
      const path = segments.slice(0, index + 1).join('/');
      idsByPath.set(
        path,
        (idsByPath.get(path) ?? new Set<string>()).add(itemId),
      );
    });
  }

  const getName = (path: string, depth: number) =>
    normalizeLine(path.split('/').slice(-depth).join(' / '));
  const nameCounts = countBy([...idsByPath.keys()], path => getName(path, 1));
  return [...idsByPath].map(([directoryPath, ids]) => {
    // Every job has a directory called "Site".
    const depth = nameCounts[getName(directoryPath, 1)] === 1 ? 1 : 2;
    const name = truncateText(
      getName(directoryPath, depth),
      MAX_PROJECT_NAME_LENGTH,
    );
    return {directoryPath, name, itemIds: [...ids]};
  });
}
