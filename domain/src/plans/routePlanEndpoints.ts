import {z} from 'zod';
import {driverLimitsSchema} from '../accounts/driverLimits.ts';
import {userSchema} from '../accounts/user.ts';
import type {EndpointGroup} from '../common/endpoint.ts';
import {
  dateSchema,
  idParamsSchema,
  idSchema,
  timeOfDaySchema,
} from '../common/schemas.ts';
import {routeSummarySchema} from '../routes/route.ts';
import {uniqueIdsSchema} from '../routes/routeEndpoints.ts';
import {PLANNING_OBJECTIVES} from '../solver/planningProblem.ts';
import {routePlanSchema} from './routePlan.ts';

export const MAX_PLAN_STOP_COUNT = 5000;
export const MAX_PLAN_DRIVER_COUNT = 100;

const planRequestSchema = z.object({
  date: dateSchema,
  driverIds: uniqueIdsSchema.min(1),
  objective: z.enum(PLANNING_OBJECTIVES).default('even_workload'),
  /** Defaults to every zone. A null element stands for the shipments without one. */
  zoneIds: z.array(idSchema.nullable()).min(1).max(5000).optional(),
  /** Replaces the named limits of a driver, for this plan only. */
  driverLimits: z
    .array(driverLimitsSchema.partial().extend({driverId: idSchema}))
    .max(MAX_PLAN_DRIVER_COUNT)
    .default([]),
});
export type PlanRequest = z.output<typeof planRequestSchema>;

const driverOptionSchema = userSchema.extend({
  /** The active zones that have this default driver. */
  zones: z.array(z.object({id: idSchema, name: z.string()})),
  /** The driver has a route on the date, or on the last earlier date with any. */
  hasWorkedRecently: z.boolean(),
});
export type DriverOption = z.output<typeof driverOptionSchema>;

const planOptionsSchema = z.object({
  drivers: z.array(driverOptionSchema),
  /** No route leaves earlier: the current time for today, and otherwise 00:00. */
  earliestStart: timeOfDaySchema,
});
export type PlanOptions = z.output<typeof planOptionsSchema>;

export const routePlanEndpoints = {
  getOptions: {
    method: 'get',
    path: '/route-plan-options',
    summary: 'List the active drivers that a plan can use',
    permission: 'runOperations',
    query: z.object({date: dateSchema.optional()}),
    response: planOptionsSchema,
  },
  create: {
    method: 'post',
    path: '/route-plans',
    summary:
      'Propose routes for the shipments that are due by a date; it creates no route',
    permission: 'runOperations',
    body: planRequestSchema,
    timeoutMs: 60_000,
    status: 201,
    response: routePlanSchema,
  },
  get: {
    method: 'get',
    path: '/route-plans/:id',
    summary: 'Read a plan, which is kept for a day',
    permission: 'runOperations',
    params: idParamsSchema,
    response: routePlanSchema,
  },
  addStop: {
    method: 'post',
    path: '/route-plans/:id/stops',
    summary:
      "Give an unassigned shipment to one of the plan's drivers, whatever their limits",
    permission: 'runOperations',
    params: idParamsSchema,
    body: z.object({shipmentId: idSchema, driverId: idSchema}),
    response: routePlanSchema,
  },
  accept: {
    method: 'post',
    path: '/route-plans/:id/accept',
    summary:
      "Create all of a plan's routes as drafts, unless its shipments or drivers have changed",
    permission: 'runOperations',
    params: idParamsSchema,
    response: z.object({routes: z.array(routeSummarySchema)}),
  },
} as const satisfies EndpointGroup;
