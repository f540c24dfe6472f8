export type ImportParams = {
  ImportReview: {batchId: string};
  ImportColumns: {batchId: string};
  ImportRow: {batchId: string; row: number};
};
