export * from './computePerformance.ts';
export * from './dashboard.ts';
export * from './isVisitOnTime.ts';
export * from './performanceReport.ts';
export * from './reportText.ts';
export * from './roadStatus.ts';
