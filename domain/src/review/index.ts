export * from './reviewEndpoints.ts';
export * from './reviewRules.ts';
