import {z} from 'zod';
import type {EndpointGroup} from '../common/endpoint.ts';
import {latLngSchema} from '../common/geography.ts';
import {
  dateSchema,
  idSchema,
  nameSchema,
  phoneSchema,
  timeOfDaySchema,
} from '../common/schemas.ts';
import {UNIT_SYSTEMS} from '../common/units.ts';
import {travelModelSchema} from '../timing/travelModel.ts';
import {companySetupSchema} from './companySetup.ts';

export const LOCALES = ['es', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

/** `locale` defaults to the company's. */
export const localeQuerySchema = z.object({locale: z.enum(LOCALES).optional()});

export const DISTANCE_MODES = ['warn', 'block'] as const;

export const companySettingsSchema = z.object({
  name: nameSchema,
  /** The number that a tracking page offers to call. */
  phone: phoneSchema,
  homeDepot: latLngSchema,
  timeZone: z.string().max(64),
  country: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/),
  currency: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/),
  unitSystem: z.enum(UNIT_SYSTEMS),
  /** The day that starts a week: 1 is Monday and 7 is Sunday. */
  firstWeekday: z.int().min(1).max(7),
  locale: z.enum(LOCALES),
  maxAttempts: z.int().min(1).max(10),
  distanceMode: z.enum(DISTANCE_MODES),
  distanceLimitM: z.int().min(1).max(100_000),
  /** With `shiftEnd`, the hours of a driver who has no shift. */
  shiftStart: timeOfDaySchema,
  shiftEnd: timeOfDaySchema,
  /** Applies until the company has a `fittedTravelModel`. */
  minutesPerStop: z.number().min(0.5).max(120),
});
export type CompanySettings = z.output<typeof companySettingsSchema>;

export const companySchema = companySettingsSchema
  .extend({
    id: idSchema,
    /** The current date in `timeZone`, computed by the server. */
    today: dateSchema,
    /** Fitted to the recent proofs. Null until there are enough. */
    fittedTravelModel: travelModelSchema.nullable(),
    /** True from the first payment or deposit. */
    usesCash: z.boolean(),
  })
  .meta({id: 'Company'});
export type Company = z.output<typeof companySchema>;

const regionalOptionSchema = z.object({
  value: z.string(),
  label: z.string(),
  description: z.string().optional(),
});
export type RegionalOption = z.output<typeof regionalOptionSchema>;

const regionalOptionsSchema = z.object({
  timeZones: z.array(regionalOptionSchema),
  countries: z.array(regionalOptionSchema),
  currencies: z.array(regionalOptionSchema),
});
export type RegionalOptions = z.output<typeof regionalOptionsSchema>;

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
  getSetup: {
    method: 'get',
    path: '/company/setup',
    summary: 'Read which set-up steps are done',
    permission: 'readSettings',
    response: companySetupSchema,
  },
  getRegionalOptions: {
    method: 'get',
    path: '/company/regional-options',
    summary: 'List the time zones, countries and currencies with their names',
    permission: 'readSettings',
    query: localeQuerySchema,
    response: regionalOptionsSchema,
  },
} as const satisfies EndpointGroup;
