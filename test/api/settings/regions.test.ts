import {
  companyEndpoints,
  rateEndpoints,
  shipmentEndpoints,
  zoneEndpoints,
} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  addAdjustment,
  ADDRESS,
  buildRate,
  createDraftSettlement,
  createRate,
  createShipment,
  createZone,
  deliverRoute,
  editShipment,
  getSettlement,
  updateCompany,
} from '../../support/builders.ts';
import {createTestCompany} from '../../support/testCompany.ts';

test.for([
  ['US', {unitSystem: 'imperial', currency: 'USD', firstWeekday: 7}],
  ['MX', {unitSystem: 'metric', currency: 'MXN', firstWeekday: 7}],
  ['ES', {unitSystem: 'metric', currency: 'EUR', firstWeekday: 1}],
])(
  'a new company in %s takes its defaults',
  async ([country, expected], {server}) => {
    expect(await createTestCompany(server, {country})).toMatchObject(expected);
  },
);

test.for([{currency: 'UDS'}, {country: 'ZZ'}])(
  'refuses the setting %o',
  async (body, {company}) => {
    const response = await company.admin.send(companyEndpoints.update, {body});

    expect(response.body.error.details.fields).toEqual(Object.keys(body));
  },
);

test('refuses a rate in an unknown currency', async ({company}) => {
  const {status} = await company.admin.send(rateEndpoints.create, {
    body: buildRate(company, {currency: 'UDS'}),
  });

  expect(status).toBe(400);
});

test('bills five shipments of 10 kg and 0.5 m³ as 50 kg and 2.5 m³', async ({
  company,
}) => {
  await createRate(company, {unit: 'kg'});
  await createRate(company, {unit: 'm3'});
  await deliverRoute(company, {
    shipments: Array(5).fill({weightLb: 22.046, volumeFt3: 17.657}),
  });

  const {lines} = await createDraftSettlement(company);

  expect(lines).toMatchObject([
    {qty: 50, amount: '100.00'},
    {qty: 2.5, amount: '5.00'},
  ]);
});

test("an adjustment keeps its currency when the company's changes", async ({
  company,
}) => {
  const draft = await createDraftSettlement(company);
  await addAdjustment(company, draft, '25.00');

  await updateCompany(company, {currency: 'MXN'});

  expect(await getSettlement(company, draft)).toMatchObject({
    total: '25.00',
    currency: 'USD',
  });
});

test("an amount to collect keeps its currency when the company's changes", async ({
  company,
}) => {
  const shipment = await createShipment(company, {collectAmount: '25'});
  await updateCompany(company, {currency: 'MXN'});

  const editedShipment = await editShipment(company, shipment, {
    collectAmount: '30',
  });

  expect(editedShipment.collectCurrency).toBe('USD');
});

test('refuses a ZIP code with a letter', async ({company}) => {
  const {body} = await company.admin.send(shipmentEndpoints.create, {
    body: {
      clientId: company.client.id,
      addressText: ADDRESS,
      postalCode: '0O909',
    },
  });

  expect(body.error.code).toBe('invalid_postal_code');
});

test.for(['06000-06090', '060*'])(
  'a zone with %s takes the postal code 06050',
  async (entry, {company}) => {
    const zone = await createZone(company, {postalCodes: [entry]});

    const shipment = await createShipment(company, {postalCode: '06050'});

    expect(shipment.zoneId).toBe(zone.id);
  },
);

test.for(['06090-06000', '0O909', '*', '0*1', '060000*', 'Santurce'])(
  'refuses a zone with %s',
  async (entry, {company}) => {
    const {body} = await company.admin.send(zoneEndpoints.create, {
      body: {name: 'North', postalCodes: ['00901', entry]},
    });

    expect(body.error).toMatchObject({
      code: 'invalid_zone_code',
      details: {entry},
    });
  },
);
