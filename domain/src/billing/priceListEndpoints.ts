import {z} from 'zod';
import type {EndpointGroup} from '../common/endpoint.ts';
import {idParamsSchema, idSchema} from '../common/schemas.ts';
import {shipmentFields} from '../shipments/shipment.ts';
import {moneySchema} from './money.ts';
import {partyTermsSchema} from './partyTerms.ts';
import {WORK_OUTCOMES} from './rateConditions.ts';
import {settlementLineSchema} from './settlementLine.ts';

const quoteQuerySchema = z.object({
  zoneId: idSchema.optional(),
  /** The shipment's client, for a driver's rates. */
  clientId: idSchema.optional(),
  outcome: z.enum(WORK_OUTCOMES).default('delivered'),
  weightLb: z.coerce.number<number>().pipe(shipmentFields.weightLb).default(0),
  volumeFt3: z.coerce
    .number<number>()
    .pipe(shipmentFields.volumeFt3)
    .default(0),
  boxCount: z.coerce.number<number>().pipe(shipmentFields.boxCount).default(1),
});
export type QuoteQuery = z.output<typeof quoteQuerySchema>;

const quoteSchema = z.object({
  lines: z.array(settlementLineSchema),
  total: moneySchema,
  currency: z.string(),
  /** True when no rate matches a completed shipment, which would block a close. */
  isUnrated: z.boolean(),
});
export type Quote = z.output<typeof quoteSchema>;

export const priceListEndpoints = {
  getTerms: {
    method: 'get',
    path: '/parties/:id/terms',
    summary: "Read a client's or a driver's minimum, surcharges and taxes",
    permission: 'editBilling',
    params: idParamsSchema,
    response: partyTermsSchema,
  },
  saveTerms: {
    method: 'put',
    path: '/parties/:id/terms',
    summary: "Replace a party's terms; closed settlements do not change",
    permission: 'editBilling',
    params: idParamsSchema,
    body: partyTermsSchema,
    response: partyTermsSchema,
  },
  getQuote: {
    method: 'get',
    path: '/parties/:id/quote',
    summary:
      'Price one shipment as a settlement would today, without day and route rates',
    permission: 'editBilling',
    params: idParamsSchema,
    query: quoteQuerySchema,
    response: quoteSchema,
  },
} as const satisfies EndpointGroup;
