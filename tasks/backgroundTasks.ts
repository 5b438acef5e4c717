import {developTask} from './developTask';
import {orphanedFilesTask} from './orphanedFilesTask';
import {placeNameTask} from './placeNameTask';
import type {BackgroundTask} from './taskRunner';
import {trashTask} from './trashTask';

/** The registry of the work that runs whichever screen is open. */
export const BACKGROUND_TASKS: BackgroundTask[] = [
  developTask,
  orphanedFilesTask,
  placeNameTask,
  trashTask,
];
