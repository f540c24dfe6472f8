import {DomainError} from '../errors/DomainError.ts';
import {
  MAX_PLAN_DRIVER_COUNT,
  MAX_PLAN_STOP_COUNT,
} from './routePlanEndpoints.ts';
import type {PlanDriver, PlanShipments, StoredPlan} from './storedPlan.ts';

interface PlanSize {
  stopCount: number;
  driverCount: number;
}

export function isPlanTooLarge({stopCount, driverCount}: PlanSize): boolean {
  return stopCount > MAX_PLAN_STOP_COUNT || driverCount > MAX_PLAN_DRIVER_COUNT;
}

export function assertPlanSize(size: PlanSize): void {
  if (isPlanTooLarge(size)) {
    throw new DomainError(
      'route_plan_too_large',
      `A plan takes at most ${MAX_PLAN_STOP_COUNT} stops and ${MAX_PLAN_DRIVER_COUNT} driverIds; narrow it with zoneIds`,
      {stopLimit: MAX_PLAN_STOP_COUNT, driverLimit: MAX_PLAN_DRIVER_COUNT},
    );
  }
}

export function assertPlanDate(date: string, today: string): void {
  if (date < today) {
    throw new DomainError(
      'service_date_in_past',
      `date=${date} is before today=${today}`,
      {fields: ['date']},
    );
  }
}

function createStaleError({id}: StoredPlan, cause: string): DomainError {
  return new DomainError(
    'route_plan_stale',
    `Route plan ${id} is stale: ${cause}`,
  );
}

export function assertShipmentsAreUnchanged(
  plan: StoredPlan,
  shipments: PlanShipments,
  shipmentIds: string[],
): void {
  const changedId = shipmentIds.find(
    id => shipments.get(id)?.version !== plan.shipmentVersions[id],
  );
  if (changedId) {
    throw createStaleError(plan, `shipment ${changedId} has changed`);
  }
}

interface CurrentRecords {
  shipments: PlanShipments;
  drivers: PlanDriver[];
  today: string;
}

/** New shipments, and changes to those that the plan leaves out, do not make it stale. */
export function assertPlanIsCurrent(
  plan: StoredPlan,
  {shipments, drivers, today}: CurrentRecords,
): void {
  if (plan.date < today) {
    throw createStaleError(plan, `date=${plan.date} is before today=${today}`);
  }
  for (const {driver, shipmentIds} of plan.routes.filter(
    route => route.shipmentIds.length > 0,
  )) {
    assertShipmentsAreUnchanged(plan, shipments, shipmentIds);
    const current = drivers.find(({driverId}) => driverId === driver.driverId);
    if (
      current?.version !== driver.version ||
      current.priorStopCount > driver.priorStopCount
    ) {
      throw createStaleError(
        plan,
        `driver ${driver.driverId} has changed or has more stops`,
      );
    }
  }
}
