import {z} from 'zod';
import {getElement} from '../common/collections.ts';
import type {EndpointGroup} from '../common/endpoint.ts';
import {latLngSchema} from '../common/geography.ts';
import {idParamsSchema, idSchema} from '../common/schemas.ts';
import {importBatchSchema} from '../imports/importBatch.ts';
import {rowParamsSchema} from '../imports/importEndpoints.ts';
import {shipmentSchema} from '../shipments/shipment.ts';
import {groupByPin} from './pinKey.ts';

export const MAX_QUEUED_SHIPMENT_COUNT = 500;

const groupMemberSchema = shipmentSchema.pick({
  trackingCode: true,
  recipientName: true,
  phone: true,
  addressText: true,
  postalCode: true,
  lat: true,
  lng: true,
  precision: true,
});
type GroupMember = z.output<typeof groupMemberSchema> & {
  id?: string;
  row?: number;
};

/** The shipments that one correction moves, described by the first of them. */
const pinGroupSchema = groupMemberSchema
  .extend({
    /** Null for a row of an open import, which has `row` instead. */
    shipmentId: idSchema.nullable(),
    row: z.int().nullable(),
    shipmentCount: z.int(),
  })
  .meta({id: 'PinGroup'});
export type PinGroup = z.output<typeof pinGroupSchema>;

const doubtfulPinsSchema = z.object({
  items: z.array(pinGroupSchema),
  /** It includes the shipments beyond the limit, which `items` omits. */
  shipmentCount: z.int(),
});
export type DoubtfulPins = z.output<typeof doubtfulPinsSchema>;

const doubtfulPinQuerySchema = z.object({
  importId: idSchema.optional(),
  planId: idSchema.optional(),
  /** The number of shipments to group. With 0 they are only counted. */
  limit: z.coerce
    .number<number>()
    .int()
    .min(0)
    .max(MAX_QUEUED_SHIPMENT_COUNT)
    .default(MAX_QUEUED_SHIPMENT_COUNT),
});
export type DoubtfulPinQuery = z.output<typeof doubtfulPinQuerySchema>;

export function listPinGroups(
  shipments: GroupMember[],
  country: string,
): PinGroup[] {
  return groupByPin(shipments, country).map(members => {
    const first = getElement(members, 0);
    return {
      shipmentId: first.id ?? null,
      row: first.row ?? null,
      shipmentCount: members.length,
      trackingCode: first.trackingCode,
      recipientName: first.recipientName,
      phone: first.phone,
      addressText: first.addressText,
      postalCode: first.postalCode,
      lat: first.lat,
      lng: first.lng,
      precision: first.precision,
    };
  });
}

export const pinEndpoints = {
  listDoubtful: {
    method: 'get',
    path: '/doubtful-pins',
    summary:
      'List the doubtful pins of the shipments that await a visit, once per building',
    permission: 'runOperations',
    query: doubtfulPinQuerySchema,
    response: doubtfulPinsSchema,
  },
  listDoubtfulRows: {
    method: 'get',
    path: '/imports/:id/doubtful-pins',
    summary:
      "List the doubtful pins of an open batch's rows, once per building",
    permission: 'runOperations',
    params: idParamsSchema,
    response: doubtfulPinsSchema,
  },
  correctRow: {
    method: 'put',
    path: '/imports/:id/rows/:row/location',
    summary: "Set a row's location by hand; its whole building gets it too",
    permission: 'runOperations',
    params: rowParamsSchema,
    body: latLngSchema,
    response: importBatchSchema,
  },
  getCoverage: {
    method: 'get',
    path: '/address-coverage',
    summary:
      "Read whether the server has address points around the company's depot",
    permission: 'runOperations',
    response: z.object({hasAddressPoints: z.boolean()}),
  },
} as const satisfies EndpointGroup;
