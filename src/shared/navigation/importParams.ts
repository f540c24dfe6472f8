export type ImportParams = {
  ImportValidation: {batchId: string};
  ImportColumns: {batchId: string};
  ImportRow: {batchId: string; row: number};
};
