import {analysisTask} from './analysisTask';
import {developTask} from './developTask';
import {orphanedFilesTask} from './orphanedFilesTask';
import {placeNameTask} from './placeNameTask';
import {snapshotTask} from './snapshotTask';
import type {BackgroundTask} from './taskRunner';
import {thumbnailTask} from './thumbnailTask';
import {trashTask} from './trashTask';

/** The registry of the work that runs whichever screen is open. */
export const BACKGROUND_TASKS: BackgroundTask[] = [
  developTask,
  analysisTask,
  thumbnailTask,
  orphanedFilesTask,
  placeNameTask,
  trashTask,
  snapshotTask,
];
