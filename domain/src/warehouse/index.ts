export * from './codeCandidates.ts';
export * from './loadAudit.ts';
export * from './missingBoxSchemas.ts';
export * from './receiving.ts';
export * from './revertReceipt.ts';
export * from './scanMatching.ts';
export * from './scanSchemas.ts';
export * from './warehouseEndpoints.ts';
