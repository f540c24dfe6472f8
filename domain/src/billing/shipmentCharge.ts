import {z} from 'zod';
import type {EndpointGroup} from '../common/endpoint.ts';
import {idParamsSchema, idSchema, nameSchema} from '../common/schemas.ts';
import {priceAmountSchema} from './money.ts';
import {PARTY_TYPES} from './party.ts';

export const newShipmentChargeSchema = z.object({
  partyType: z.enum(PARTY_TYPES),
  label: nameSchema,
  amount: priceAmountSchema.refine(
    amount => Number(amount) > 0,
    'Expected an amount above 0',
  ),
});
export type NewShipmentCharge = z.output<typeof newShipmentChargeSchema>;

/** A one-off charge to a shipment's client, or a bonus for the driver who completes it. */
const shipmentChargeSchema = newShipmentChargeSchema
  .extend({
    id: idSchema,
    shipmentId: idSchema,
    currency: z.string(),
    /** A `pending` charge waits for its shipment to be completed. */
    status: z.enum(['pending', 'unsettled', 'settled']),
  })
  .meta({id: 'ShipmentCharge'});
export type ShipmentCharge = z.output<typeof shipmentChargeSchema>;

export const shipmentChargeEndpoints = {
  list: {
    method: 'get',
    path: '/shipments/:id/charges',
    summary: "List a shipment's one-off charges and bonuses",
    permission: 'editBilling',
    params: idParamsSchema,
    response: z.object({items: z.array(shipmentChargeSchema)}),
  },
  create: {
    method: 'post',
    path: '/shipments/:id/charges',
    summary:
      'Add a one-off charge or bonus, which is settled with the completed shipment',
    permission: 'editBilling',
    params: idParamsSchema,
    body: newShipmentChargeSchema,
    status: 201,
    response: shipmentChargeSchema,
  },
  delete: {
    method: 'delete',
    path: '/shipments/:id/charges/:chargeId',
    summary: 'Remove a charge; the next settlement takes back a settled one',
    permission: 'editBilling',
    params: idParamsSchema.extend({chargeId: idSchema}),
    response: shipmentChargeSchema,
  },
} as const satisfies EndpointGroup;
