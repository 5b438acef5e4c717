/** FlashList otherwise renders and measures its first screen two rows at a time. */
export const SINGLE_BATCH_PROPS = {initialDrawBatchSize: 24};
