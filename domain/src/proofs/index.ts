export * from './media.ts';
export * from './proof.ts';
export * from './proofRules.ts';
