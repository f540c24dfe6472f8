import {z} from 'zod';
import {boxSchema, shipmentSchema} from '../shipments/shipment.ts';

/** A box that awaits a scan, with the fields that identify it. */
export const missingBoxSchema = z.object({
  ...boxSchema.pick({id: true, shipmentId: true, number: true, barcode: true})
    .shape,
  ...shipmentSchema.pick({
    type: true,
    trackingCode: true,
    recipientName: true,
    boxCount: true,
  }).shape,
});
export type MissingBox = z.output<typeof missingBoxSchema>;
