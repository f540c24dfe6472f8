export * from './notification.ts';
export * from './notificationEndpoints.ts';
export * from './notificationRules.ts';
