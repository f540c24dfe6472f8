export type ImportParams = {
  ImportValidation: {batchId: string};
  ImportColumns: {batchId: string};
  ImportColumnList: {batchId: string};
  ImportExcludedRows: {batchId: string};
  ImportRow: {batchId: string; row: number};
};
