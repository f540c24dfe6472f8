export * from './importBatch.ts';
export * from './validateImportRows.ts';
