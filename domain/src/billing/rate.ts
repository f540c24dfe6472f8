import {z} from 'zod';
import {companySettingsSchema} from '../accounts/company.ts';
import type {EndpointGroup} from '../common/endpoint.ts';
import {
  createPageSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
} from '../common/schemas.ts';
import {isMeasureUnit, SYSTEM_UNITS, type UnitSystem} from '../common/units.ts';
import {rateAmountSchema} from './money.ts';
import {partyKeySchema, partySchema} from './party.ts';
import {partyTermsSchema} from './partyTerms.ts';
import {namedConditionsSchema, rateConditionsSchema} from './rateConditions.ts';

export const RATE_UNITS = [
  'package',
  'stop',
  'box',
  'address',
  'lb',
  'kg',
  'ft3',
  'm3',
  'route',
  'day',
] as const;
export type RateUnit = (typeof RATE_UNITS)[number];

/** Returns the units that a company on `unitSystem` is offered for a new rate. */
export function listRateUnits(unitSystem: UnitSystem): RateUnit[] {
  const {weightLb, volumeFt3} = SYSTEM_UNITS[unitSystem];
  return RATE_UNITS.filter(
    unit => !isMeasureUnit(unit) || unit === weightLb || unit === volumeFt3,
  );
}

const MAX_COPY_TARGETS = 1000;

const rateSchema = partyKeySchema
  .extend({
    id: idSchema,
    unit: z.enum(RATE_UNITS),
    amount: rateAmountSchema,
    currency: companySettingsSchema.shape.currency,
    /** Both dates are inclusive; null is unbounded. */
    effectiveFrom: dateSchema.nullable(),
    effectiveTo: dateSchema.nullable(),
    ...rateConditionsSchema.shape,
    ...namedConditionsSchema.shape,
  })
  .meta({id: 'Rate'});
export type Rate = z.output<typeof rateSchema>;

/** What prices work. A closed settlement keeps these fields of its party's rates. */
export type Price = Omit<Rate, 'partyType' | 'partyId' | 'currency'>;

const rateFieldsSchema = rateSchema.omit({
  id: true,
  zoneNames: true,
  clientName: true,
});
export type RateFields = z.output<typeof rateFieldsSchema>;

export const newRateSchema = rateFieldsSchema.partial({currency: true}).extend({
  ...rateConditionsSchema.partial().shape,
  effectiveFrom: dateSchema.nullable().default(null),
  effectiveTo: dateSchema.nullable().default(null),
});
export type NewRate = z.output<typeof newRateSchema>;

const rateChangesSchema = rateFieldsSchema
  .omit({partyType: true, partyId: true})
  .partial();
export type RateChanges = z.output<typeof rateChangesSchema>;

const rateVersionSchema = z.object({
  amount: rateAmountSchema,
  effectiveFrom: dateSchema,
});
export type RateVersion = z.output<typeof rateVersionSchema>;

const rateCopySchema = partyKeySchema
  .extend({
    targetPartyIds: z.array(idSchema).min(1).max(MAX_COPY_TARGETS),
    effectiveFrom: dateSchema.nullable().default(null),
  })
  .refine(({partyId, targetPartyIds}) => !targetPartyIds.includes(partyId), {
    path: ['targetPartyIds'],
    error: 'Expected parties other than partyId',
  });
export type RateCopy = z.output<typeof rateCopySchema>;

const rateQuerySchema = pageQuerySchema.extend(partyKeySchema.partial().shape);
export type RateQuery = z.output<typeof rateQuerySchema>;

const ratedPartySchema = partySchema.extend({
  rates: z.array(rateSchema),
  terms: partyTermsSchema,
});
export type RatedParty = z.output<typeof ratedPartySchema>;

export const rateEndpoints = {
  listParties: {
    method: 'get',
    path: '/parties',
    summary:
      'List the clients and drivers by name, each with its rates and terms',
    permission: 'editBilling',
    response: z.object({items: z.array(ratedPartySchema)}),
  },
  list: {
    method: 'get',
    path: '/rates',
    summary: 'List rates',
    permission: 'editBilling',
    query: rateQuerySchema,
    response: createPageSchema(rateSchema),
  },
  create: {
    method: 'post',
    path: '/rates',
    summary: 'Create a rate',
    permission: 'editBilling',
    body: newRateSchema,
    status: 201,
    response: rateSchema,
  },
  copy: {
    method: 'post',
    path: '/rates/copy',
    summary: "Replace other parties' rates with this party's, from a date",
    permission: 'editBilling',
    body: rateCopySchema,
    response: z.object({items: z.array(rateSchema)}),
  },
  get: {
    method: 'get',
    path: '/rates/:id',
    summary: 'Read a rate',
    permission: 'editBilling',
    params: idParamsSchema,
    response: rateSchema,
  },
  update: {
    method: 'patch',
    path: '/rates/:id',
    summary: 'Correct or end a rate; closed settlements do not change',
    permission: 'editBilling',
    params: idParamsSchema,
    body: rateChangesSchema,
    response: rateSchema,
  },
  addVersion: {
    method: 'post',
    path: '/rates/:id/versions',
    summary: 'Change the amount from a date; the rate ends the day before',
    permission: 'editBilling',
    params: idParamsSchema,
    body: rateVersionSchema,
    status: 201,
    response: rateSchema,
  },
  delete: {
    method: 'delete',
    path: '/rates/:id',
    summary: 'Delete a rate; closed settlements do not change',
    permission: 'editBilling',
    params: idParamsSchema,
    response: rateSchema,
  },
} as const satisfies EndpointGroup;
