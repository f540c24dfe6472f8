export * from './count.ts';
export * from './countEndpoints.ts';
export * from './inventory.ts';
export * from './inventoryVocabulary.ts';
