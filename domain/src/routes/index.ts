export * from './ordering/optimizeRoute.ts';
export * from './route.ts';
export * from './routeEndpoints.ts';
export * from './routeRules.ts';
export * from './stopOrder.ts';
