import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {gzipSync} from 'node:zlib';
import {pinEndpoints} from '@tramo/domain';
import {importAddressFile} from '@tramo/server/geocoding/importAddressFile.ts';
import {expect, onTestFinished} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  createDispatchedStop,
  createShipment,
  createZone,
  DESTINATION,
  getShipment,
  listNotificationTypes,
} from '../../support/builders.ts';
import {runNpmScript} from '../../support/runNpmScript.ts';
import {createTestCompany} from '../../support/testCompany.ts';

// Address points are shared within a country, so each test loads a country of its own.

const ADDRESS = {addressText: 'Calle Colón 2, Salto', lat: null, lng: null};

function buildFeature(
  number,
  geometry = {type: 'Point', coordinates: [DESTINATION.lng, DESTINATION.lat]},
) {
  const properties = {
    hash: 'a1',
    number: String(number),
    street: 'Calle Colón',
    unit: '',
    city: 'Salto',
    district: null,
    postcode: '50000',
  };
  return JSON.stringify({type: 'Feature', properties, geometry});
}

async function createGeoJsonFile(...lines) {
  const directory = await mkdtemp(path.join(tmpdir(), 'tramo-addresses-'));
  onTestFinished(() => rm(directory, {recursive: true}));
  const filePath = path.join(directory, 'source.geojson.gz');
  await writeFile(filePath, gzipSync(lines.join('\n')));
  return filePath;
}

test('addresses:import locates the doubtful shipments again, and tells their driver', async ({
  server,
}) => {
  const company = await createTestCompany(server, {country: 'PA'});
  const waitingShipment = await createShipment(company, ADDRESS);
  const stop = await createDispatchedStop(company, ADDRESS);

  const {stdout} = await runNpmScript('addresses:import', [
    '--country',
    'PA',
    await createGeoJsonFile(buildFeature(2)),
  ]);

  expect(stdout).toContain('now precise: 2 of 2');
  expect(await getShipment(company, waitingShipment)).toMatchObject({
    ...DESTINATION,
    precision: 'exact',
    postalCode: '50000',
    events: [{type: 'manifested'}, {type: 'location_geocoded', userId: null}],
  });
  expect(await getShipment(company, stop.shipment)).toMatchObject({
    precision: 'exact',
    postalCode: '',
  });
  expect(await listNotificationTypes(company.driver)).toEqual(['stop_changed']);
});

test('every feature of a large file is loaded or counted as skipped', async ({
  server,
}) => {
  const features = Array.from({length: 3000}, (_, index) =>
    buildFeature(index + 1),
  );
  const filePath = await createGeoJsonFile(
    ...features,
    buildFeature(1, null),
    '',
  );

  expect(
    await importAddressFile(server.dependencies.pool, 'NI', filePath),
  ).toEqual({pointCount: 3000, skippedRowCount: 1});
});

test('a damaged line is named', async ({server}) => {
  const filePath = await createGeoJsonFile(buildFeature(1), '{"type":"Feat');

  await expect(
    importAddressFile(server.dependencies.pool, 'HN', filePath),
  ).rejects.toThrow('line 2: expected one GeoJSON Feature');
});

test("a match without a typed postal code takes the point's, and its zone", async ({
  server,
}) => {
  const company = await createTestCompany(server, {country: 'GT'});
  const zone = await createZone(company, {postalCodes: ['50000']});
  await importAddressFile(
    server.dependencies.pool,
    'GT',
    await createGeoJsonFile(buildFeature(2)),
  );

  expect(await createShipment(company, ADDRESS)).toMatchObject({
    postalCode: '50000',
    zoneId: zone.id,
  });
});

test('the area has address points once some lie near the depot', async ({
  server,
}) => {
  const {dispatcher} = await createTestCompany(server, {country: 'SV'});
  expect(await dispatcher.request(pinEndpoints.getCoverage)).toEqual({
    hasAddressPoints: false,
  });

  await importAddressFile(
    server.dependencies.pool,
    'SV',
    await createGeoJsonFile(buildFeature(2)),
  );

  expect(await dispatcher.request(pinEndpoints.getCoverage)).toEqual({
    hasAddressPoints: true,
  });
});
