export * from './systemEndpoints.ts';
export * from './usageLimits.ts';
