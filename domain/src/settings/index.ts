export * from './client.ts';
export * from './failureReason.ts';
export * from './instruction.ts';
export * from './zone.ts';
