export * from './eraseEventDetails.ts';
export * from './eraseImportSamples.ts';
export * from './recipientData.ts';
export * from './retention.ts';
