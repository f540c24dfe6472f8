import {routePlanEndpoints} from '@tramo/domain';
import {createReceivedShipment} from '../builders.ts';

async function proposePlan(scenario) {
  const {company, drivers, sendCommand} = scenario;
  await createReceivedShipment(company);
  const driverIds = drivers.map(driver => driver.user.id);
  const plan = await sendCommand(routePlanEndpoints.create, undefined, {
    date: company.today,
    driverIds,
    driverLimits: driverIds.map(driverId => ({driverId, maxStopCount: 2})),
  });
  const [stop] = plan.unassigned;
  if (stop) {
    await sendCommand(routePlanEndpoints.addStop, plan, {
      shipmentId: stop.shipmentId,
      driverId: driverIds[0],
    });
  }
  scenario.latestPlan = plan;
}

/** Other commands can have run since the proposal, so the plan is often stale. */
async function acceptLatestPlan(scenario) {
  if (!scenario.latestPlan) {
    await proposePlan(scenario);
  }
  await scenario.sendCommand(routePlanEndpoints.accept, scenario.latestPlan);
  scenario.latestPlan = null;
}

export const operations = [
  {
    runOperation: proposePlan,
    weight: 1,
    endpoints: [routePlanEndpoints.create, routePlanEndpoints.addStop],
  },
  {
    runOperation: acceptLatestPlan,
    weight: 1,
    endpoints: [routePlanEndpoints.accept],
  },
];
