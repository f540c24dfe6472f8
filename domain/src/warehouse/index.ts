export * from './codeCandidates.ts';
export * from './loadAudit.ts';
export * from './receiving.ts';
export * from './scanMatching.ts';
export * from './scanSchemas.ts';
export * from './warehouseEndpoints.ts';
