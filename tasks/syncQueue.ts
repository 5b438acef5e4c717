import memoize from 'lodash/memoize';

import type {Archive} from '@/services/archive/archive';
import {createJobQueue} from '@/utils/jobQueue';

/** One sync at a time for each archive, in the foreground or the background. */
export const getSyncQueue = memoize((_archive: Archive) => createJobQueue());
