import {fileURLToPath} from 'node:url';
import {parseSettings} from '@tramo/server/app/cli/script.ts';
import {z} from 'zod';

const devSettingsSchema = z.object({
  DATABASE_URL: z.url().default('postgres://127.0.0.1:5432/tramo_dev'),
  MEDIA_DIRECTORY: z
    .string()
    .default(fileURLToPath(new URL('../.data/media', import.meta.url))),
  API_HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: z.url().optional(),
  PORT: z.coerce.number().int().default(3000),
  METRO_PORT: z.coerce.number().int().default(8081),
});

export type DevSettings = z.output<typeof devSettingsSchema>;

export function readDevSettings(): DevSettings {
  return parseSettings(devSettingsSchema, process.env);
}
