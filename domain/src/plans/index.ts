export * from './addPlanStop.ts';
export * from './describePlan.ts';
export * from './planDrivers.ts';
export * from './planRules.ts';
export * from './routePlan.ts';
export * from './routePlanEndpoints.ts';
export * from './solveDay.ts';
export * from './storedPlan.ts';
