export * from './explainUnassignedStops.ts';
export * from './planningProblem.ts';
export * from './planRoutes.ts';
