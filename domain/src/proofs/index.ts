export * from './media.ts';
export * from './pickedBoxes.ts';
export * from './proof.ts';
export * from './proofEffects.ts';
export * from './proofEndpoints.ts';
export * from './proofOutcome.ts';
export * from './proofRules.ts';
