import {
  addPlanStop,
  describePlan,
  getEarliestStart,
  routePlanEndpoints,
} from '@tramo/domain';
import {
  handleCommand,
  handleEndpoint,
} from '../../platform/http/endpointHandler.ts';
import {acceptRoutePlan} from './acceptRoutePlan.ts';
import {createRoutePlan} from './createRoutePlan.ts';
import {
  getStoredPlan,
  listDriverOptions,
  listShipmentsOfPlan,
  upsertPlan,
} from './planQueries.ts';

export const planRouter = [
  handleEndpoint(routePlanEndpoints.getOptions, async (context, {query}) => {
    const date = query.date ?? context.company.today;
    return {
      drivers: await listDriverOptions(context, date),
      earliestStart: getEarliestStart(date, context.company, context.now),
    };
  }),

  handleEndpoint(routePlanEndpoints.create, (context, {body}) =>
    createRoutePlan(context, body),
  ),

  handleEndpoint(routePlanEndpoints.get, async (context, {params}) => {
    const plan = await getStoredPlan(context, params.id);
    return describePlan(
      plan,
      await listShipmentsOfPlan(context, plan),
      context.company,
    );
  }),

  handleCommand(routePlanEndpoints.addStop, async (context, {params, body}) => {
    const storedPlan = await getStoredPlan(context, params.id);
    const shipments = await listShipmentsOfPlan(context, storedPlan);
    const plan = addPlanStop(storedPlan, shipments, body);
    await upsertPlan(context, plan);
    return describePlan(plan, shipments, context.company);
  }),

  handleCommand(routePlanEndpoints.accept, async (context, {params}) => ({
    routes: await acceptRoutePlan(context, params.id),
  })),
];
