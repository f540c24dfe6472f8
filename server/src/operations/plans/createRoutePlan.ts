import {randomUUID} from 'node:crypto';
import {
  assertPlanDate,
  assertPlanSize,
  assertUserCanDrive,
  describePlan,
  getTravelModel,
  requireRecord,
  type DriverOption,
  type PlanRequest,
  type RoutePlan,
  type StoredPlan,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {refitTravelModel} from '../estimates/refitTravelModel.ts';
import {listPlanDrivers} from './listPlanDrivers.ts';
import {
  deleteExpiredPlans,
  listDriverOptions,
  listDueShipments,
  upsertPlan,
} from './planQueries.ts';
import solveDayTask from './solveDayTask.ts';

async function getActiveDrivers(
  context: RequestContext,
  {date, driverIds}: PlanRequest,
): Promise<DriverOption[]> {
  const users = await listDriverOptions(context, date, driverIds);
  for (const driverId of driverIds) {
    assertUserCanDrive(
      requireRecord(
        users.find(({id}) => id === driverId),
        'user',
        driverId,
      ),
    );
  }
  return users;
}

/** Takes no lock: whatever changes meanwhile is detected when the plan is accepted. */
export async function createRoutePlan(
  context: RequestContext,
  request: PlanRequest,
): Promise<RoutePlan> {
  const {date, objective, driverIds, driverLimits} = request;
  assertPlanDate(date, context.company.today);
  const shipmentsById = await listDueShipments(context, request);
  const shipments = [...shipmentsById.values()];
  assertPlanSize({stopCount: shipments.length, driverCount: driverIds.length});
  const users = await getActiveDrivers(context, request);

  const company = await refitTravelModel(context);
  const travelModel = getTravelModel(company);
  const drivers = await listPlanDrivers(
    {...context, company},
    users,
    date,
    driverLimits,
  );
  const assignment = await context.dependencies.workerPool.runTask(
    context,
    solveDayTask,
    {
      shipments,
      drivers,
      objective,
      travelModel,
      unitSystem: company.unitSystem,
    },
  );

  const plan: StoredPlan = {
    ...assignment,
    id: randomUUID(),
    date,
    objective,
    travelModel,
    shipmentVersions: Object.fromEntries(
      shipments.map(({id, version}) => [id, version]),
    ),
  };
  await deleteExpiredPlans(context);
  await upsertPlan(context, plan);
  return describePlan(plan, shipmentsById, company);
}
