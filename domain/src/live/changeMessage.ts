import {z} from 'zod';
import {idSchema} from '../common/schemas.ts';

const routeChangeSchema = z.object({
  type: z.enum([
    'route_changed',
    'route_dispatched',
    'stops_transferred_in',
    'stops_transferred_out',
    'stop_canceled',
  ]),
  routeId: idSchema,
  driverId: idSchema,
});
export type RouteChangeType = z.output<typeof routeChangeSchema>['type'];

/** Announces a committed change. It carries ids only; a receiver reads the data through the API. */
export const changeMessageSchema = z.union([
  routeChangeSchema,
  z.object({
    type: z.enum([
      'shipments_changed',
      'settings_changed',
      'settlements_changed',
    ]),
  }),
]);
export type ChangeMessage = z.output<typeof changeMessageSchema>;
