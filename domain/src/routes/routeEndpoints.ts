import {z} from 'zod';
import {
  cashBalanceSchema,
  depositAmountSchema,
} from '../billing/cash/cashLedger.ts';
import {areUnique} from '../common/collections.ts';
import type {EndpointGroup} from '../common/endpoint.ts';
import {
  createPageSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../common/schemas.ts';
import {notificationSchema} from '../notifications/notification.ts';
import {proofSchema} from '../proofs/proof.ts';
import {SHIPMENT_TYPES} from '../shipments/shipment.ts';
import {
  ROUTE_STATES,
  routeSchema,
  routeSummarySchema,
  STOP_POSITIONS,
  stopSchema,
} from './route.ts';

export const uniqueIdsSchema = z
  .array(idSchema)
  .max(5000)
  .refine(areUnique, 'Expected unique ids');

const newRouteSchema = z.object({
  driverId: idSchema,
  date: dateSchema,
  type: z.enum(SHIPMENT_TYPES).default('delivery'),
  shipmentIds: uniqueIdsSchema,
});
export type NewRoute = z.output<typeof newRouteSchema>;

const routeQuerySchema = pageQuerySchema.extend({
  date: dateSchema.optional(),
  state: z.enum(ROUTE_STATES).optional(),
  driverId: idSchema.optional(),
  /** `today` selects today's routes, earlier ones that are still open, and every dispatched one. */
  scope: z.enum(['today']).optional(),
});
export type RouteQuery = z.output<typeof routeQuerySchema>;

const routeChangesSchema = newRouteSchema
  .pick({driverId: true, date: true})
  .partial();
export type RouteChanges = z.output<typeof routeChangesSchema>;

const dispatchSchema = z.object({
  /** Keeps a past date, which otherwise becomes today. */
  keepDate: z.boolean().default(false),
});
export type Dispatch = z.output<typeof dispatchSchema>;

const transferSchema = z.object({
  driverId: idSchema,
  /** Defaults to every stop that can be transferred. */
  stopIds: uniqueIdsSchema.min(1).nullish(),
  /** Defaults to a new route. */
  targetRouteId: idSchema.nullish(),
  /** Where the stops go on `targetRouteId`. */
  position: z.enum(STOP_POSITIONS).default('cheapest'),
});
export type Transfer = z.output<typeof transferSchema>;

const stopMoveSchema = z.union([
  z.object({stopIds: uniqueIdsSchema.min(1), targetRouteId: idSchema}),
  /** Creates a route for the driver, with the date of the source. */
  z.object({stopIds: uniqueIdsSchema.min(1), driverId: idSchema}),
]);
export type StopMove = z.output<typeof stopMoveSchema>;

const stopQuerySchema = pageQuerySchema.extend({
  routeId: idSchema.optional(),
  shipmentId: idSchema.optional(),
});
export type StopQuery = z.output<typeof stopQuerySchema>;

const MAX_CLOSING_DEPOSITS = 10;

const routeClosingSchema = z.object({
  failPendingStops: z.boolean().default(false),
  /** What the driver hands in, per currency. */
  deposits: z.array(depositAmountSchema).max(MAX_CLOSING_DEPOSITS).default([]),
});
export type RouteClosing = z.output<typeof routeClosingSchema>;

export const routeEndpoints = {
  list: {
    method: 'get',
    path: '/routes',
    summary: 'List routes, latest date first; a driver gets their own',
    permission: 'readRoutes',
    query: routeQuerySchema,
    response: createPageSchema(routeSummarySchema),
  },
  listAssigned: {
    method: 'get',
    path: '/assigned-routes',
    summary:
      "List the calling driver's open routes with their stops and proofs, and their unacknowledged notifications",
    permission: 'recordProof',
    response: z.object({
      items: z.array(routeSchema),
      /** The driver's own proofs of these routes that are applied or in review, in order of arrival. */
      proofs: z.array(proofSchema),
      notifications: z.array(notificationSchema),
      cashBalances: z.array(cashBalanceSchema),
    }),
  },
  create: {
    method: 'post',
    path: '/routes',
    summary: 'Create a draft route',
    permission: 'runOperations',
    body: newRouteSchema,
    status: 201,
    response: routeSchema,
  },
  get: {
    method: 'get',
    path: '/routes/:id',
    summary: 'Read a route with its stops',
    permission: 'readRoutes',
    params: idParamsSchema,
    response: routeSchema,
  },
  update: {
    method: 'patch',
    path: '/routes/:id',
    summary: 'Change the driver or the date of an undispatched route',
    permission: 'runOperations',
    params: idParamsSchema,
    body: routeChangesSchema,
    response: routeSchema,
  },
  delete: {
    method: 'delete',
    path: '/routes/:id',
    summary: 'Delete an undispatched route; its shipments become routable',
    permission: 'runOperations',
    params: idParamsSchema,
    response: routeSchema,
  },
  listStops: {
    method: 'get',
    path: '/stops',
    summary: 'List stops by route and stop number; a driver gets their own',
    permission: 'readRoutes',
    query: stopQuerySchema,
    response: createPageSchema(stopSchema),
  },
  addStops: {
    method: 'post',
    path: '/routes/:id/stops',
    summary:
      'Add one stop per shipment to an open route; after dispatch, a delivery awaits its load scans',
    permission: 'runOperations',
    params: idParamsSchema,
    body: z.object({
      shipmentIds: uniqueIdsSchema.min(1),
      /** Defaults to the end of a draft, and otherwise to `cheapest`. */
      position: z.enum(STOP_POSITIONS).optional(),
    }),
    response: routeSchema,
  },
  moveStops: {
    method: 'post',
    path: '/routes/:id/move-stops',
    summary:
      'Move stops of an undispatched route to another, or to a new one; returns the target route',
    permission: 'runOperations',
    params: idParamsSchema,
    body: stopMoveSchema,
    response: routeSchema,
  },
  removeStop: {
    method: 'delete',
    path: '/routes/:id/stops/:stopId',
    summary: 'Remove a pending stop that has not departed',
    permission: 'runOperations',
    params: idParamsSchema.extend({stopId: idSchema}),
    response: routeSchema,
  },
  reorder: {
    method: 'put',
    path: '/routes/:id/order',
    summary:
      "Set the visit order of the pending stops; only a draft's are renumbered",
    permission: 'runOperations',
    params: idParamsSchema,
    body: z.object({stopIds: uniqueIdsSchema}),
    response: routeSchema,
  },
  restartLoading: {
    method: 'post',
    path: '/routes/:id/restart-loading',
    summary: 'Clear the load scans, which makes the route a draft again',
    permission: 'runOperations',
    params: idParamsSchema,
    response: routeSchema,
  },
  dispatch: {
    method: 'post',
    path: '/routes/:id/dispatch',
    summary: 'Dispatch a fully loaded route; a past date becomes today',
    permission: 'runOperations',
    params: idParamsSchema,
    body: dispatchSchema,
    response: routeSchema,
  },
  transfer: {
    method: 'post',
    path: '/routes/:id/transfer',
    summary: 'Move pending stops to another driver; returns the target route',
    permission: 'runOperations',
    params: idParamsSchema,
    body: transferSchema,
    response: routeSchema,
  },
  close: {
    method: 'post',
    path: '/routes/:id/close',
    summary: 'Close a dispatched route and return its failed shipments',
    permission: 'runOperations',
    params: idParamsSchema,
    body: routeClosingSchema,
    response: routeSchema,
  },
} as const satisfies EndpointGroup;
