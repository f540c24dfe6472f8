import {z} from 'zod';
import type {EndpointGroup} from '../common/endpoint.ts';
import {latLngSchema} from '../common/geography.ts';
import {dateSchema, idSchema, nameSchema} from '../common/schemas.ts';

export const LOCALES = ['es', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

export const DISTANCE_MODES = ['warn', 'block'] as const;

function isTimeZone(timeZone: string): boolean {
  try {
    Intl.DateTimeFormat('en', {timeZone});
    return true;
  } catch {
    return false;
  }
}

export const companySettingsSchema = z.object({
  name: nameSchema,
  homeDepot: latLngSchema,
  timeZone: z.string().max(64).refine(isTimeZone, 'Expected an IANA time zone'),
  country: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/),
  currency: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/),
  locale: z.enum(LOCALES),
  maxAttempts: z.int().min(1).max(10),
  distanceMode: z.enum(DISTANCE_MODES),
  distanceLimitM: z.int().min(1).max(100_000),
});
export type CompanySettings = z.output<typeof companySettingsSchema>;

export const companySchema = companySettingsSchema
  .extend({
    id: idSchema,
    /** The current date in `timeZone`, computed by the server. */
    today: dateSchema,
  })
  .meta({id: 'Company'});
export type Company = z.output<typeof companySchema>;

export const companyEndpoints = {
  get: {
    method: 'get',
    path: '/company',
    summary: "Read the caller's company",
    permission: 'useAccount',
    response: companySchema,
  },
  update: {
    method: 'patch',
    path: '/company',
    summary: 'Change company settings',
    permission: 'editSettings',
    body: companySettingsSchema.partial(),
    response: companySchema,
  },
} as const satisfies EndpointGroup;
