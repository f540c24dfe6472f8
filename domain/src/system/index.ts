export * from './systemEndpoints.ts';
