export type ImportParams = {ImportReview: {batchId: string}};
