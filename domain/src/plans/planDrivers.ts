import type {Company} from '../accounts/company.ts';
import {
  assertShiftIsOrdered,
  driverLimitsSchema,
  type DriverLimits,
} from '../accounts/driverLimits.ts';
import type {User} from '../accounts/user.ts';
import {sumBy} from '../common/collections.ts';
import {getDrivingDate} from '../routes/routeRules.ts';
import {estimateRoutes, type EstimableRoute} from '../timing/estimateRoutes.ts';
import {
  createDayClock,
  getLocalTime,
  parseTimeOfDay,
} from '../timing/secondsOfDay.ts';
import {estimateTravelSeconds, getTravelModel} from '../timing/travelModel.ts';
import type {AppliedLimits} from './routePlan.ts';
import type {DriverOption, PlanRequest} from './routePlanEndpoints.ts';
import type {PlanDriver} from './storedPlan.ts';

const END_OF_DAY = '23:59';

export function getEarliestStart(
  date: string,
  {today, timeZone}: Company,
  now: Date,
): string {
  return date === today ? getLocalTime(now, timeZone) : '00:00';
}

/** Work that starts after the company's hours is an evening run, which may last until midnight. */
export function applyDefaultHours(
  limits: DriverLimits,
  company: Company,
  earliestStart: string,
): AppliedLimits {
  const shiftStart = limits.shiftStart ?? company.shiftStart;
  const isAfterHours =
    shiftStart >= company.shiftEnd || earliestStart >= company.shiftEnd;
  return {
    ...limits,
    shiftStart,
    shiftEnd: limits.shiftEnd ?? (isAfterHours ? END_OF_DAY : company.shiftEnd),
  };
}

function getDriverVersion(user: User): string {
  return JSON.stringify([
    user.role,
    user.active,
    user.returnPoint,
    driverLimitsSchema.parse(user),
  ]);
}

interface PlanDay extends Pick<PlanRequest, 'date' | 'driverLimits'> {
  company: Company;
  now: Date;
  openRoutes: EstimableRoute[];
}

/** The new route leaves the depot after the driver's open routes of that date. */
export function createPlanDriver(
  user: DriverOption,
  {date, driverLimits, company, now, openRoutes}: PlanDay,
): PlanDriver {
  const ownLimits = driverLimitsSchema.parse({
    ...user,
    ...driverLimits.find(({driverId}) => driverId === user.id),
  });
  assertShiftIsOrdered(ownLimits);
  const earliestStart = getEarliestStart(date, company, now);
  const limits = applyDefaultHours(ownLimits, company, earliestStart);
  const startSeconds = Math.max(
    parseTimeOfDay(limits.shiftStart),
    parseTimeOfDay(earliestStart),
  );

  const clock = createDayClock(date, company.timeZone);
  const endPoint = user.returnPoint ?? company.homeDepot;
  const returnSeconds = estimateTravelSeconds(
    endPoint,
    company.homeDepot,
    getTravelModel(company),
  );
  const priorRoutes = openRoutes.filter(
    route =>
      route.driverId === user.id &&
      getDrivingDate(route, company.today) === date,
  );
  const depotArrivalSeconds = [
    ...estimateRoutes(priorRoutes, company, now).values(),
  ].flatMap(({estimatedFinishAt}) =>
    estimatedFinishAt
      ? clock.getSeconds(estimatedFinishAt) + returnSeconds
      : [],
  );
  const departureSeconds = Math.max(startSeconds, ...depotArrivalSeconds);

  return {
    driverId: user.id,
    driverName: user.name,
    version: getDriverVersion(user),
    zoneIds: user.zones.map(zone => zone.id),
    limits,
    plannedShiftStart:
      ownLimits.shiftStart === user.shiftStart ? null : limits.shiftStart,
    origin: company.homeDepot,
    endPoint,
    departureSeconds,
    priorWorkSeconds: departureSeconds - startSeconds,
    priorStopCount: sumBy(priorRoutes, route => route.stops.length),
  };
}

export function countSpareStops({limits, priorStopCount}: PlanDriver): number {
  return Math.max(0, (limits.maxStopCount ?? Infinity) - priorStopCount);
}
