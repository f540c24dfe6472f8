export * from './estimateRoutes.ts';
export * from './fitTravelModel.ts';
export * from './routeEstimate.ts';
export * from './scheduleTrip.ts';
export * from './secondsOfDay.ts';
export * from './travelModel.ts';
