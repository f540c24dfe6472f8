export * from './cellText.ts';
export * from './checkImportRows.ts';
export * from './importBatch.ts';
export * from './importEndpoints.ts';
export * from './importFields.ts';
export * from './importLimits.ts';
export type {RowProblem} from './rowErrors.ts';
export * from './summarizeImportRows.ts';
