import {z} from 'zod';
import type {EndpointGroup} from '../common/endpoint.ts';
import {latitudeSchema, longitudeSchema} from '../common/geography.ts';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  nameSchema,
  pageQuerySchema,
} from '../common/schemas.ts';
import {createRecordEndpoints} from './createRecordEndpoints.ts';

export const postalCodeSchema = createTextSchema(12);

/** Each is a code, a range (`06000-06090`) or a prefix (`060*`). */
const postalCodesSchema = z.array(createTextSchema(25).min(1)).max(2000);
const polygonSchema = z
  .array(z.tuple([latitudeSchema, longitudeSchema]))
  .min(3)
  .max(500);

const zoneSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    postalCodes: postalCodesSchema,
    /** Vertices as `[lat, lng]`. */
    polygon: polygonSchema.nullable(),
    defaultDriverId: idSchema.nullable(),
    active: z.boolean(),
  })
  .meta({id: 'Zone'});
export type Zone = z.output<typeof zoneSchema>;

export const newZoneSchema = z.object({
  name: nameSchema,
  postalCodes: postalCodesSchema.default([]),
  polygon: polygonSchema.nullable().default(null),
  defaultDriverId: idSchema.nullable().default(null),
  active: z.boolean().default(true),
});

export const zoneEndpoints = {
  list: {
    method: 'get',
    path: '/zones',
    summary: 'List zones by name',
    permission: 'readSettings',
    query: pageQuerySchema,
    response: createPageSchema(zoneSchema),
  },
  create: {
    method: 'post',
    path: '/zones',
    summary: 'Create a zone',
    permission: 'editSettings',
    body: newZoneSchema,
    status: 201,
    response: zoneSchema,
  },
  ...createRecordEndpoints(
    '/zones/:id',
    'zone',
    zoneSchema,
    zoneSchema.omit({id: true}).partial(),
  ),
} as const satisfies EndpointGroup;
