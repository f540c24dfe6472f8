export * from './count.ts';
export * from './countEndpoints.ts';
export * from './handover.ts';
export * from './handoverEndpoints.ts';
export * from './handoverRules.ts';
export * from './inventory.ts';
export * from './inventoryVocabulary.ts';
