export * from './dashboard.ts';
export * from './roadStatus.ts';
