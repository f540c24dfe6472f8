export * from './holdEndpoints.ts';
export * from './reviewEndpoints.ts';
export * from './reviewRules.ts';
