export * from './billingDetails.ts';
export * from './client.ts';
export * from './failureReason.ts';
export * from './instruction.ts';
export * from './postalCodes.ts';
export * from './postalPatterns.ts';
export * from './settingEffect.ts';
export * from './zone.ts';
export type * from './createRecordEndpoints.ts';
