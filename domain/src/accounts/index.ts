export * from './accessScope.ts';
export * from './auth.ts';
export * from './company.ts';
export * from './companySetup.ts';
export * from './driverLimits.ts';
export * from './permissions.ts';
export * from './user.ts';
