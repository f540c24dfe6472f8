import {routePlanEndpoints} from '@tramo/domain';

async function proposePlan(scenario) {
  const {company, drivers, sendCommand} = scenario;
  const driverIds = drivers.map(driver => driver.user.id);
  const plan = await sendCommand(routePlanEndpoints.create, undefined, {
    date: company.today,
    driverIds,
    driverLimits: driverIds.map(driverId => ({driverId, maxStopCount: 4})),
  });
  const [stop] = plan?.unassigned ?? [];
  if (stop) {
    await sendCommand(routePlanEndpoints.addStop, plan, {
      shipmentId: stop.shipmentId,
      driverId: driverIds[0],
    });
  }
  scenario.latestPlan = plan;
}

/** Other commands have run since the proposal, so the plan is often stale. */
async function acceptLatestPlan({latestPlan, sendCommand}) {
  if (latestPlan) {
    await sendCommand(routePlanEndpoints.accept, latestPlan);
  }
}

export const operations = [
  {runOperation: proposePlan, weight: 1},
  {runOperation: acceptLatestPlan, weight: 3},
];
