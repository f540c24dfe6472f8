export * from './clientStatus.ts';
export * from './clientVocabulary.ts';
export * from './milestones.ts';
export * from './publicPages.ts';
export * from './redaction.ts';
export * from './tracking.ts';
