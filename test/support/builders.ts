// Builders reach a state through the API, so they work on the real and the in-memory server.

export * from './builders/cash.ts';
export * from './builders/doorstep.ts';
export * from './builders/edits.ts';
export * from './builders/files.ts';
export * from './builders/handovers.ts';
export * from './builders/holds.ts';
export * from './builders/importRepairs.ts';
export * from './builders/imports.ts';
export * from './builders/integrations.ts';
export * from './builders/inventory.ts';
export * from './builders/notifications.ts';
export * from './builders/prices.ts';
export * from './builders/proofs.ts';
export * from './builders/reports.ts';
export * from './builders/retention.ts';
export * from './builders/routes.ts';
export * from './builders/settings.ts';
export * from './builders/settlements.ts';
export * from './builders/shipments.ts';
