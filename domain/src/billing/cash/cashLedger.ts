import {z} from 'zod';
import {companySettingsSchema} from '../../accounts/company.ts';
import {moneySchema} from '../money.ts';
import {dateSchema, idSchema, timestampSchema} from '../../common/schemas.ts';
import {paymentSchema} from './payment.ts';

const currencyAmountSchema = z.object({
  amount: moneySchema,
  currency: z.string(),
});
export type CurrencyAmount = z.output<typeof currencyAmountSchema>;

export const depositAmountSchema = z.object({
  amount: paymentSchema.shape.amount.refine(amount => Number(amount) > 0),
  /** By default, the company's. */
  currency: companySettingsSchema.shape.currency.optional(),
});

export const cashEntrySchema = currencyAmountSchema
  .extend({
    id: idSchema,
    /** `amount` is negative for a refund, a deposit and a deduction. */
    type: z.enum([
      'collection',
      'refund',
      'deposit',
      'deposit_reversal',
      'deduction',
    ]),
    /** Set on a collection and on a refund, as are `shipmentId` and `trackingCode`. */
    method: paymentSchema.shape.method.nullable(),
    shipmentId: idSchema.nullable(),
    trackingCode: z.string().nullable(),
    /** Null at the counter. */
    driverId: idSchema.nullable(),
    driverName: z.string().nullable(),
    isReversed: z.boolean(),
    /** The date under which it is settled. For a proof, it is the route's. */
    date: dateSchema,
    at: timestampSchema,
    authorName: z.string(),
  })
  .meta({id: 'CashEntry'});
export type CashEntry = z.output<typeof cashEntrySchema>;

/** `amount` is cash and checks collected, less deposits and deductions. It is negative when the office owes the driver. */
export const cashBalanceSchema = currencyAmountSchema
  .extend({
    driverId: idSchema,
    driverName: z.string(),
    /** `amount` without what open routes have collected since the last deposit, and at least zero. */
    shortage: moneySchema,
  })
  .meta({id: 'CashBalance'});
export type CashBalance = z.output<typeof cashBalanceSchema>;

const paymentTotalSchema = currencyAmountSchema.extend({
  isElectronic: z.boolean(),
  count: z.int(),
});
export type PaymentTotal = z.output<typeof paymentTotalSchema>;

export const routeMoneySchema = z.object({
  paymentTotals: z.array(paymentTotalSchema),
  balances: z.array(cashBalanceSchema),
});
export type RouteMoney = z.output<typeof routeMoneySchema>;

/** The collections of a client's settlement in one currency, less their refunds. */
export const collectionTotalSchema = currencyAmountSchema.extend({
  count: z.int(),
  /** The fees in this currency less `amount`. The client pays a positive net, and is paid a negative one. */
  netDue: moneySchema,
});
export type CollectionTotal = z.output<typeof collectionTotalSchema>;

/** A negative `amount` refunds a collection of an earlier settlement. */
export const settlementCollectionSchema = currencyAmountSchema.extend({
  id: idSchema,
  date: dateSchema,
  method: paymentSchema.shape.method,
  shipmentId: idSchema,
  trackingCode: z.string(),
});
export type SettlementCollection = z.output<typeof settlementCollectionSchema>;
