export * from './ordering/optimizeRoute.ts';
export * from './parseCoordinates.ts';
export * from './route.ts';
export * from './routeClosing.ts';
export * from './routeEndpoints.ts';
export * from './routeRules.ts';
export * from './stopOrder.ts';
export * from './stopTransfer.ts';
