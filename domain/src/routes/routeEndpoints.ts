import {z} from 'zod';
import type {EndpointGroup} from '../common/endpoint.ts';
import {
  createPageSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../common/schemas.ts';
import {SHIPMENT_TYPES} from '../shipments/shipment.ts';
import {ROUTE_STATES, routeSchema, routeSummarySchema} from './route.ts';

const uniqueIdsSchema = z
  .array(idSchema)
  .max(5000)
  .refine(ids => new Set(ids).size === ids.length, 'Expected unique ids');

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
});
export type RouteQuery = z.output<typeof routeQuerySchema>;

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
    summary: "List the calling driver's open routes with their stops",
    permission: 'recordProof',
    response: z.object({items: z.array(routeSchema)}),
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
  reorder: {
    method: 'put',
    path: '/routes/:id/order',
    summary: 'Set the order of the stops; the first becomes the start stop',
    permission: 'runOperations',
    params: idParamsSchema,
    body: z.object({stopIds: uniqueIdsSchema}),
    response: routeSchema,
  },
  dispatch: {
    method: 'post',
    path: '/routes/:id/dispatch',
    summary: 'Dispatch a fully loaded route',
    permission: 'runOperations',
    params: idParamsSchema,
    response: routeSchema,
  },
} as const satisfies EndpointGroup;
