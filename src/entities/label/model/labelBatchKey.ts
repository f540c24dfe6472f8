/** A user's id completes the storage key of their label batch. */
export const LABEL_BATCH_KEY_PREFIX = 'label-batch:';
