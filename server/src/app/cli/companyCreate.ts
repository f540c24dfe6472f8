import {parseArgs} from 'node:util';
import {
  companySettingsSchema,
  emailSchema,
  latLngSchema,
  nameSchema,
  passwordSchema,
} from '@tramo/domain';
import {z} from 'zod';
import {regionalCodesSchema} from '../../accounts/companies/regionalCodes.ts';
import {generatePassword} from '../../accounts/sessions/passwords.ts';
import {createCompany} from '../../settings/createCompany.ts';
import {parseSettings, runScript, runWithDatabase} from './script.ts';

const settingSchemas = companySettingsSchema.shape;

const optionsSchema = z.object({
  name: settingSchemas.name,
  'admin-email': emailSchema,
  'admin-name': nameSchema.default('Admin'),
  country: regionalCodesSchema.shape.country,
  'time-zone': regionalCodesSchema.shape.timeZone,
  locale: settingSchemas.locale.default('en'),
  depot: z
    .string()
    .regex(/^[^,]+,[^,]+$/, 'Expected LAT,LNG')
    .transform(text => {
      const [lat, lng] = text.split(',').map(Number);
      return {lat, lng};
    })
    .pipe(latLngSchema),
});

const environmentSchema = z.object({ADMIN_PASSWORD: passwordSchema.optional()});

runScript(async () => {
  const {values} = parseArgs({
    options: Object.fromEntries(
      Object.keys(optionsSchema.shape).map(name => [name, {type: 'string'}]),
    ),
  });
  const options = parseSettings(optionsSchema, values, '--');
  const {ADMIN_PASSWORD} = parseSettings(environmentSchema, process.env);
  const admin = {
    name: options['admin-name'],
    email: options['admin-email'],
    password: ADMIN_PASSWORD ?? generatePassword(),
  };

  await runWithDatabase(async pool => {
    const {name, country, locale, depot} = options;
    await createCompany(
      pool,
      {name, country, locale, timeZone: options['time-zone'], homeDepot: depot},
      admin,
    );
  });

  console.log(`Created ${options.name}. Sign in as ${admin.email}.`);
  if (!ADMIN_PASSWORD) {
    console.log(`Password (shown once): ${admin.password}`);
  }
});
