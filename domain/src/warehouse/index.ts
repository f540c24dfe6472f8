export * from './loadAudit.ts';
export * from './receiving.ts';
export * from './scanMatching.ts';
export * from './warehouseEndpoints.ts';
