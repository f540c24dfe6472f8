import {z} from 'zod';
import {companySettingsSchema} from '../accounts/company.ts';
import {dateSchema, idSchema, nameSchema} from '../common/schemas.ts';

export const PARTY_TYPES = ['driver', 'client'] as const;
export type PartyType = (typeof PARTY_TYPES)[number];

export const partyKeySchema = z.object({
  partyType: z.enum(PARTY_TYPES),
  partyId: idSchema,
});
export type PartyKey = z.output<typeof partyKeySchema>;

/** A client that is billed or a driver who is paid. */
export const partySchema = partyKeySchema
  .extend({
    partyName: nameSchema,
    active: z.boolean(),
    /** Null until a rate, an adjustment or a closed settlement sets it. */
    currency: companySettingsSchema.shape.currency.nullable(),
    /** The last date of the party's latest closed period. */
    settledThrough: dateSchema.nullable(),
  })
  .meta({id: 'Party'});
export type Party = z.output<typeof partySchema>;
