import pLimit from 'p-limit';

/**
 * Every full-size decode runs through this queue, because a 48 MP bitmap takes
 * 195 MB. A queued job must not enqueue another: it would wait for itself.
 */
export const enqueueDecode = pLimit(1);
