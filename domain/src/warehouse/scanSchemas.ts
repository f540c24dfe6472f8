import {z} from 'zod';
import {createTextSchema, idSchema} from '../common/schemas.ts';
import {
  boxSchema,
  destinationFields,
  shipmentFields,
  shipmentWithBoxesSchema,
} from '../shipments/shipment.ts';

export const scannedCodeSchema = createTextSchema(2000).min(1);

export const codeScanSchema = z.object({
  code: scannedCodeSchema,
  /** Limits the match to one shipment. It answers an `ambiguous_code` error. */
  shipmentId: idSchema.optional(),
});
export type CodeScan = z.output<typeof codeScanSchema>;

export const receivingScanSchema = codeScanSchema.extend({
  confirmed: z.boolean().default(false),
});
export type ReceivingScan = z.output<typeof receivingScanSchema>;

/** Where a box comes from: its client, a vehicle that did not deliver it, a pickup, or the list of boxes left behind. */
const receivingKindSchema = z.enum(['inbound', 'return', 'pickup', 'found']);
export type ReceivingKind = z.output<typeof receivingKindSchema>;

export const receivingResultSchema = z.object({
  /** `set_aside` is a box that has left permanently, or one of a canceled shipment that no driver held. */
  outcome: z.enum([
    'received',
    'already_received',
    'confirmation_required',
    'set_aside',
  ]),
  /** What the user must confirm; present only with `confirmation_required`. */
  question: z
    .enum(['out_for_delivery', 'uncollected_pickup', 'link', 'box_number'])
    .optional(),
  kind: receivingKindSchema,
  box: boxSchema,
  shipment: shipmentWithBoxesSchema,
});
export type ReceivingResult = z.output<typeof receivingResultSchema>;

export const loadScanResultSchema = z.object({
  outcome: z.enum(['loaded', 'already_loaded']),
  seq: z.int(),
  loadedBoxCount: z.int(),
  totalBoxCount: z.int(),
  box: boxSchema,
  shipment: shipmentWithBoxesSchema,
});
export type LoadScanResult = z.output<typeof loadScanResultSchema>;

export const unmanifestedPackageSchema = z.object({
  /** Bound to the box when it does not match `trackingCode`, so that the same label finds the box again. */
  scannedCode: scannedCodeSchema,
  clientId: idSchema,
  trackingCode: shipmentFields.trackingCode,
  ...destinationFields,
});
export type UnmanifestedPackage = z.output<typeof unmanifestedPackageSchema>;
