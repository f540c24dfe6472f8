import {z} from 'zod';
import {latitudeSchema, longitudeSchema} from '../common/geography.ts';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  noteSchema,
  phoneSchema,
  timeOfDaySchema,
  timestampSchema,
} from '../common/schemas.ts';
import {postalCodeSchema} from '../settings/zone.ts';
import {
  collectAmountInputSchema,
  collectAmountSchema,
} from './collectAmount.ts';
import {isWindowOrdered} from './timeWindow.ts';

export const SHIPMENT_TYPES = ['delivery', 'pickup'] as const;
export type ShipmentType = (typeof SHIPMENT_TYPES)[number];

export const SHIPMENT_STATES = [
  'manifested',
  'received',
  'routed',
  'loaded',
  'out',
  'delivered',
  'failed',
  'returned',
  'picked',
  'canceled',
] as const;
export type ShipmentState = (typeof SHIPMENT_STATES)[number];

export const PRECISIONS = [
  'exact',
  'street',
  'manual',
  'area',
  'approximate',
  'none',
] as const;
export type Precision = (typeof PRECISIONS)[number];

/** No pin, or one that may be far from the door. */
export const DOUBTFUL_PRECISIONS: Precision[] = ['area', 'approximate', 'none'];

export function isPinDoubtful({precision}: {precision: Precision}): boolean {
  return DOUBTFUL_PRECISIONS.includes(precision);
}

export const MAX_BOX_COUNT = 999;
export const MAX_TRACKING_CODE_LENGTH = 40;
const PRINTABLE_ASCII = /^[ -~]*$/;

const barcodeSchema = z.string().trim().min(1).max(60).regex(PRINTABLE_ASCII);

/** The server generates a code for a blank one. */
export const optionalTrackingCodeSchema = z
  .string()
  .trim()
  .max(MAX_TRACKING_CODE_LENGTH)
  .regex(PRINTABLE_ASCII);

const boxHolderSchema = z.object({
  driverId: idSchema,
  driverName: z.string(),
  /** The route that the box was loaded for or collected on; null once that route is deleted. */
  routeId: idSchema.nullable(),
});
export type BoxHolder = z.output<typeof boxHolderSchema>;

export const boxSchema = z
  .object({
    id: idSchema,
    shipmentId: idSchema,
    /** The 1-based position within the shipment: the 2 of "box 2 of 3". */
    number: z.int(),
    barcode: barcodeSchema,
    /** A code on the box that the driver bound to it during a pickup. */
    boundCode: z.string().nullable(),
    state: z.enum([
      'expected',
      'in_warehouse',
      'on_vehicle',
      'delivered',
      'missing',
      'handed_over',
      'written_off',
      // A pickup's box that continues as a box of the delivery created from it.
      'relabeled',
    ]),
    /** Set exactly while `state` is `on_vehicle`. */
    holder: boxHolderSchema.nullable(),
    receivedAt: timestampSchema.nullable(),
    /** The load scan for the shipment's current stop. A box can be on a vehicle without one. */
    loadedAt: timestampSchema.nullable(),
    labelPrinted: z.boolean(),
  })
  .meta({id: 'Box'});
export type Box = z.output<typeof boxSchema>;

/** The fields that a user or a client's file supplies. */
export const shipmentFields = {
  type: z.enum(SHIPMENT_TYPES),
  trackingCode: barcodeSchema.max(MAX_TRACKING_CODE_LENGTH),
  recipientName: createTextSchema(200),
  phone: phoneSchema,
  addressText: createTextSchema(300).min(1),
  postalCode: postalCodeSchema,
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  weightLb: z.number().min(0).max(100_000),
  volumeFt3: z.number().min(0).max(100_000),
  boxCount: z.int().min(1).max(MAX_BOX_COUNT),
  instructionId: idSchema.nullable(),
  zoneId: idSchema.nullable(),
  notes: noteSchema,
  serviceDate: dateSchema,
  windowStart: timeOfDaySchema.nullable(),
  windowEnd: timeOfDaySchema.nullable(),
  collectAmount: collectAmountSchema,
};

/** The address and contact of a new shipment. Only `addressText` is required. */
export const destinationFields = {
  recipientName: shipmentFields.recipientName.default(''),
  phone: shipmentFields.phone.default(''),
  addressText: shipmentFields.addressText,
  postalCode: shipmentFields.postalCode.default(''),
};

export const shipmentSchema = z
  .object({
    id: idSchema,
    clientId: idSchema,
    clientName: z.string(),
    ...shipmentFields,
    /** The code that the client sent, when `trackingCode` adds a prefix or a suffix to it. Scans accept both. */
    originalCode: z.string().nullable(),
    /** The company's currency when `collectAmount` was set. Null without an amount. */
    collectCurrency: z.string().nullable(),
    /** What has been paid for it and not returned. Null for nothing. */
    collectedAmount: z.string().nullable(),
    zoneName: z.string().nullable(),
    precision: z.enum(PRECISIONS),
    /** For a learned pin, the proof whose position it is. */
    pinProofId: idSchema.nullish(),
    state: z.enum(SHIPMENT_STATES),
    attempts: z.int(),
    /** Attempts that a manager granted beyond the company's maximum. */
    extraAttempts: z.int(),
    /** Keeps the shipment off the routes, until the office decides or its client takes it back. */
    hold: z.enum(['for_office', 'for_client']).nullable(),
    lastFailureReason: z.string().nullable(),
    /** For the undelivered part of an order, the shipment that the client sent. */
    remainderOf: z
      .object({
        id: idSchema,
        trackingCode: z.string(),
        originalCode: z.string().nullable(),
      })
      .nullable(),
    /** The import that created the shipment. Null for one that was entered by hand. */
    importId: idSchema.nullable(),
    /** Absent from a route that a phone stored under version 1.0.0. */
    recipientErasedAt: timestampSchema.nullish(),
    createdAt: timestampSchema,
  })
  .meta({id: 'Shipment'});
export type Shipment = z.output<typeof shipmentSchema>;

export const shipmentWithBoxesSchema = shipmentSchema.extend({
  boxes: z.array(boxSchema),
});
export type ShipmentWithBoxes = z.output<typeof shipmentWithBoxesSchema>;

const newShipmentFieldsSchema = z
  .object({
    /** Defaults to the client of an API key. A user must send it. */
    clientId: idSchema.optional(),
    type: shipmentFields.type.default('delivery'),
    trackingCode: optionalTrackingCodeSchema.default(''),
    ...destinationFields,
    lat: shipmentFields.lat.default(null),
    lng: shipmentFields.lng.default(null),
    weightLb: shipmentFields.weightLb.default(0),
    volumeFt3: shipmentFields.volumeFt3.default(0),
    /** Defaults to the number of `barcodes`, or else to 1. */
    boxCount: shipmentFields.boxCount.optional(),
    instructionId: shipmentFields.instructionId.default(null),
    zoneId: shipmentFields.zoneId.default(null),
    notes: shipmentFields.notes.default(''),
    /** Defaults to the company's current date. */
    serviceDate: shipmentFields.serviceDate.optional(),
    windowStart: shipmentFields.windowStart.default(null),
    windowEnd: shipmentFields.windowEnd.default(null),
    collectAmount: collectAmountInputSchema.default(null),
    barcodes: z.array(barcodeSchema).min(1).max(MAX_BOX_COUNT).optional(),
  })
  .refine(
    ({barcodes, boxCount}) =>
      !barcodes || !boxCount || barcodes.length === boxCount,
    {
      path: ['barcodes'],
      error: 'Expected one barcode per box',
    },
  )
  .refine(({lat, lng}) => (lat === null) === (lng === null), {
    path: ['lng'],
    error: 'Expected both lat and lng, or neither',
  })
  .refine(isWindowOrdered, {
    path: ['windowEnd'],
    error: 'Expected a time that is not before windowStart',
  });
type NewShipmentFields = z.output<typeof newShipmentFieldsSchema>;

function applyDefaultBoxCount<Fields extends NewShipmentFields>(
  shipment: Fields,
): Fields & {boxCount: number} {
  return {
    ...shipment,
    boxCount: shipment.boxCount ?? shipment.barcodes?.length ?? 1,
  };
}

/** A `NewShipment` whose `trackingCode` can be blank, and whose `clientId` can be absent. */
export const shipmentRequestSchema =
  newShipmentFieldsSchema.transform(applyDefaultBoxCount);

export const newShipmentSchema = newShipmentFieldsSchema
  .safeExtend({clientId: idSchema, trackingCode: shipmentFields.trackingCode})
  .transform(applyDefaultBoxCount);
export type NewShipment = z.output<typeof newShipmentSchema>;

export type ShipmentLocation = Pick<
  Shipment,
  'lat' | 'lng' | 'precision' | 'pinProofId'
>;

export type LocatedShipment = NewShipment & ShipmentLocation;
