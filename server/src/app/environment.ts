import {z} from 'zod';

const requiredTextSchema = z.string({error: 'is not set'}).min(1, 'is empty');
const hostSchema = z.string().min(1).default('127.0.0.1');
const portSchema = z
  .string()
  .regex(/^\d{1,5}$/, 'must be a port number')
  .transform(Number);

const ORIGIN_ERROR =
  'must be an address without a path, such as https://tramo.example.com';
const originSchema = z
  .url({error: ORIGIN_ERROR, abort: true})
  .regex(/^https?:\/\/[^/?#@]+\/?$/i, ORIGIN_ERROR)
  .transform(url => new URL(url).origin);

const hostListSchema = z
  .string()
  .regex(
    /^[^/@*]*$/,
    'must be hosts separated by commas, such as erp.internal,127.0.0.1',
  )
  .transform(text =>
    text
      .toLowerCase()
      .split(/[\s,]+/)
      .filter(Boolean),
  );

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: requiredTextSchema,
});

export const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  TOKEN_SECRET: requiredTextSchema.min(32, 'must have at least 32 characters'),
  MEDIA_DIRECTORY: requiredTextSchema,
  PUBLIC_URL: originSchema.optional(),
  WEBHOOK_ALLOWED_HOSTS: hostListSchema.optional(),
  HOST: hostSchema,
  PORT: portSchema.default(3000),
  METRICS_HOST: hostSchema,
  METRICS_PORT: portSchema.optional(),
  TRUSTED_PROXY_COUNT: z
    .string()
    .regex(/^\d$/, 'must be a number from 0 to 9')
    .transform(Number)
    .optional(),
});
