import {
  createPlanDriver,
  OPEN_STATES,
  type DriverOption,
  type PlanDriver,
  type PlanRequest,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {listEstimableRoutes} from '../estimates/estimateQueries.ts';

/** Returns `users` with the work that they already have on `date`. */
export async function listPlanDrivers(
  context: RequestContext,
  users: DriverOption[],
  date: string,
  driverLimits: PlanRequest['driverLimits'] = [],
): Promise<PlanDriver[]> {
  const {company, now} = context;
  const openRoutes = await listEstimableRoutes(
    context,
    users.map(user => user.id),
    OPEN_STATES,
  );
  return users.map(user =>
    createPlanDriver(user, {date, driverLimits, company, now, openRoutes}),
  );
}
