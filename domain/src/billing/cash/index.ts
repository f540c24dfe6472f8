export * from './cashEndpoints.ts';
export * from './cashLedger.ts';
export * from './cashRules.ts';
export * from './payment.ts';
