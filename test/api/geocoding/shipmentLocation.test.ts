import {saveLocationCorrection} from '@tramo/server/geocoding/companyPins.ts';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {createShipment, createZone} from '../../support/builders.ts';
import {createTestCompany} from '../../support/testCompany.ts';

const ADDRESS = {addressText: '7 Ave. Álamo, Vieques', postalCode: '00765'};
const NO_COORDINATES = {lat: null, lng: null};
const CORRECTED_POINT = {lat: 18.15, lng: -65.44};

function saveCorrection(server, company, point = CORRECTED_POINT) {
  return saveLocationCorrection(
    {db: server.dependencies.pool, companyId: company.id, company},
    ADDRESS,
    point,
  );
}

test('a postal code in the address text gives the shipment its zone', async ({
  company,
}) => {
  const zone = await createZone(company, {
    name: 'Vieques',
    postalCodes: ['00765'],
  });

  const shipment = await createShipment(company, {
    addressText: '7 Ave. Álamo, Vieques, PR 00765',
    ...NO_COORDINATES,
  });

  expect(shipment).toMatchObject({postalCode: '00765', zoneId: zone.id});
});

test('a correction applies to another spelling of the address', async ({
  server,
  company,
}) => {
  await saveCorrection(server, company);

  const shipment = await createShipment(company, {
    addressText: '7 AVENIDA ALAMO VIEQUES',
    postalCode: '00765-1234',
    ...NO_COORDINATES,
  });

  expect(shipment).toMatchObject({...CORRECTED_POINT, precision: 'manual'});
});

test("a correction overrides the client's coordinates", async ({
  server,
  company,
}) => {
  await saveCorrection(server, company);

  expect(
    await createShipment(company, {...ADDRESS, lat: 18, lng: -65}),
  ).toMatchObject(CORRECTED_POINT);
});

test('the latest correction of an address applies', async ({
  server,
  company,
}) => {
  await saveCorrection(server, company, {lat: 18, lng: -65});
  await saveCorrection(server, company);

  expect(await createShipment(company, ADDRESS)).toMatchObject(CORRECTED_POINT);
});

test("another company's correction does not apply", async ({
  server,
  company,
}) => {
  await saveCorrection(server, await createTestCompany(server));

  expect(
    await createShipment(company, {...ADDRESS, ...NO_COORDINATES}),
  ).toMatchObject({precision: 'area'});
});
