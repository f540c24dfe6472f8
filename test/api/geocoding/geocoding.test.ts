import {randomUUID} from 'node:crypto';
import {insertAddressPoints} from '@tramo/server/geocoding/addressPointQueries.ts';
import {createGeocoder} from '@tramo/server/geocoding/createGeocoder.ts';
import {createLogger} from '@tramo/server/platform/createLogger.ts';
import {createPool} from '@tramo/server/platform/db/createPool.ts';
import fc from 'fast-check';
import {afterAll, beforeAll, describe, expect, inject, test} from 'vitest';
import {POINTS, SPANISH_POINTS, US_POINTS} from './addressPoints.ts';

const pool = createPool(inject('databaseUrl'), createLogger('silent'));

beforeAll(async () => {
  await insertAddressPoints(pool, 'US', Object.values(US_POINTS));
  await insertAddressPoints(pool, 'ES', Object.values(SPANISH_POINTS));
});
afterAll(() => pool.end());

function locateAddresses(addresses, country = 'US') {
  return createGeocoder(pool).locateAddresses(
    {id: randomUUID(), country},
    addresses,
  );
}

async function locateAddress(addressText, postalCode = '', country = 'US') {
  const [{lat, lng, precision}] = await locateAddresses(
    [{addressText, postalCode}],
    country,
  );
  return {lat, lng, precision};
}

function createLocation({lat, lng}, precision) {
  return {lat: expect.closeTo(lat, 6), lng: expect.closeTo(lng, 6), precision};
}

describe('an exact match', () => {
  test.for([
    ['10 Adams Court, Burlington, VT', '05401', 'adams10'],
    ['10 adams ct burlington vt', '', 'adams10'],
    ['10 Adams Ct', '05401', 'adams10'],
    ['10 Adams Ct', '5401', 'adams10'],
    ['10 Adams Court', '', 'adams10'],
    ['900 US Highway Route 127', '05401', 'route127'],
    ['10 Adams Ct. #3B, Burlington, Vermont 05401-1234, USA', '', 'adams10'],
    ['Acme Inc, Suite 200, 10 Adams Ct 2nd floor, Burlington', '', 'adams10'],
    ['5 N. Union St, Burlington', '', 'northUnion'],
    ['5 Union St S, Burlington', '', 'southUnion'],
    ['12 1/2 St. Paul Street, Burlington', '', 'saintPaul'],
    ['900 VT-127, Burlington', '', 'route127'],
    ['900 Rte 127, Burlington', '', 'route127'],
    ['8 3rd Ave, Burlington', '', 'thirdAvenue'],
    ['514 farrell st south burlington vt', '', 'farrell'],
    ['427 Ave. Barbosa, San Juan, PR', '00917', 'barbosa'],
    ['Avenida Barbosa #427, Hato Rey, P.R.', '', 'barbosa'],
    ['#427 Barbosa Avenue, San Juan', '00936', 'barbosa'],
    ['Cond. El Monte 427 Ave Barbosa Apt 12, San Juan', '', 'barbosa'],
    ['Ave Barbosa No. 427 Esq. Calle Sicilia', '917', 'barbosa'],
    ['9 Calle Carolina', '00917', 'calleCarolina'],
    ['Calle 2 #6, Carolina', '', 'calle2'],
    ['Calle 24 Blq 12 #5, Carolina', '', 'calle24'],
    ['12-5 Calle 24, Carolina', '', 'calle24'],
    ['URB VILLA FONTANA A17 CALLE 1 CAROLINA PR 00983', '', 'villaFontana'],
    ['Calle 1 A-17, Urb. Country Club, Carolina', '', 'countryClub'],
    ['Country Club, Calle 1 A 17, Carolina', '', 'countryClub'],
  ])('is found for "%s" %s', async ([addressText, postalCode, pointName]) => {
    expect(await locateAddress(addressText, postalCode)).toEqual(
      createLocation(POINTS[pointName], 'exact'),
    );
  });

  test.for([
    ['C/ La Hoya, 2A, 3º B, 38500 Güímar, España', 'hoya2A'],
    ['cl. hoya nº 2-a piso 2 guimar', 'hoya2A'],
    ['Urb. Las Eras 199, Güímar', 'lasEras'],
  ])('is found in Spain for "%s"', async ([addressText, pointName]) => {
    expect(await locateAddress(addressText, '', 'ES')).toEqual(
      createLocation(POINTS[pointName], 'exact'),
    );
  });
});

describe('a name that people use instead of the official one', () => {
  test.for([
    ['a shortened street name', '131 Pine St, Burlington', 'lowerPine'],
    ['an extended street name', '10 Adams Plaza Drive, Burlington', 'adams10'],
    [
      'the name with the most words in common',
      '40 Elmwood Shopping Plz, Burlington',
      'shoppingPlaza',
    ],
    ['a park beside its street', 'Elmwood Park, Burlington', 'elmwood'],
    [
      'a route before its local name',
      'Route 127 Beltline Rd, Burlington',
      'route127',
    ],
    [
      'a route after its local name',
      'Beltline Rd Route 127, Burlington',
      'route127',
    ],
    ['Main Street for a numbered route', '900 Main St, Burlington', 'route127'],
    [
      "the post office's town for its neighbor",
      '186 Lake Rd, Burlington',
      'lake186',
    ],
  ])(
    '%s gives the house as a best guess',
    async ([, addressText, pointName]) => {
      expect(await locateAddress(addressText, '05401')).toEqual(
        createLocation(POINTS[pointName], 'approximate'),
      );
    },
  );
});

describe('street precision', () => {
  test('an absent number is interpolated on its side of the street', async () => {
    expect(await locateAddress('20 Adams Ct', '05401')).toEqual(
      createLocation({lat: 44.461, lng: -73.2}, 'street'),
    );
  });

  test.for(['10 Adms Ct', '10 Adasm Ct', '10 Adams Couurt'])(
    'the typo in "%s" is corrected',
    async addressText => {
      expect(await locateAddress(addressText, '05401')).toEqual(
        createLocation(POINTS.adams10, 'street'),
      );
    },
  );

  test('doubling the wrong letter counts as one typo', async () => {
    expect(await locateAddress('514 Ffarrel St', '05403')).toEqual(
      createLocation(POINTS.farrell, 'street'),
    );
  });

  test('a match in another postal code of the city is not exact', async () => {
    expect(await locateAddress('10 Adams Ct, Burlington', '05403')).toEqual(
      createLocation(POINTS.adams10, 'street'),
    );
  });
});

describe('approximate precision', () => {
  test.for([
    ['a conflicting street type', '10 Adams Road', '05401'],
    ['a conflicting directional', '5 East Union St', '05401'],
    ['a conflicting city', '10 Adams Ct, South Burlington', '05401'],
    ['a directional left to choose', '5 Union St', '05401'],
    ['an urbanization left to choose', 'A17 Calle 1', '00983'],
    ['a street of the neighboring town', '514 Farrell St, Burlington', '05401'],
    ['a number far beyond the last', '9000 Adams Ct', '05401'],
  ])('is given for %s', async ([, addressText, postalCode]) => {
    expect(await locateAddress(addressText, postalCode)).toMatchObject({
      precision: 'approximate',
    });
  });

  test('a street without a number is located at its middle', async () => {
    expect(await locateAddress('Adams Court, Burlington')).toEqual(
      createLocation(POINTS.adams15, 'approximate'),
    );
  });

  test("an unknown street without a postal code is located at its city's centroid", async () => {
    expect(await locateAddress('Calle Inventada 1, Güímar', '', 'ES')).toEqual(
      createLocation({lat: 28.32, lng: -16.42}, 'approximate'),
    );
  });
});

describe('area precision', () => {
  test.for([
    ['another route number', '900 Route 128', '05401'],
    ['another street number', 'Calle 3 #6', '00983'],
    ['a short name with two typos', '10 Edems Ct', '05401'],
    ['another ordinal', '8 Fourth Avenue', '05401'],
    ['another urbanization', 'Urb. Vistamar, A17 Calle 1', '00983'],
    [
      'a city of the same name in another state',
      '10 Adams Ct, Burlington, MA',
      '01803',
    ],
    [
      'a city of the same name far from the postal code',
      '10 Adams Ct, Burlington',
      '01803',
    ],
  ])(
    '%s is not matched to a similar address',
    async ([, addressText, postalCode]) => {
      expect(await locateAddress(addressText, postalCode)).toMatchObject({
        precision: 'area',
      });
    },
  );

  test('a ZIP code is located without address points', async () => {
    expect(await locateAddress('Carr 200 Km 1.5, Vieques', '00765')).toEqual({
      lat: expect.closeTo(18.13, 1),
      lng: expect.closeTo(-65.44, 1),
      precision: 'area',
    });
  });

  test('a postal code outside the US is located from its address points', async () => {
    expect(await locateAddress('Calle Inventada 1', '38500', 'ES')).toEqual(
      createLocation({lat: 28.32, lng: -16.42}, 'area'),
    );
  });
});

describe('no location', () => {
  const NO_LOCATION = {lat: null, lng: null, precision: 'none'};

  test('a known street in an unknown city is not located', async () => {
    expect(await locateAddress('10 Adams Court, Atlantis')).toEqual(
      NO_LOCATION,
    );
  });

  test("another country's address points are not used", async () => {
    expect(
      await locateAddress('10 Adams Court, Burlington', '05401', 'MX'),
    ).toEqual(NO_LOCATION);
  });
});

test('locations keep the order of the addresses across batches', async () => {
  const points = Array.from({length: 1001}, (_, index) =>
    index % 3 === 0 ? POINTS.adams10 : POINTS.barbosa,
  );

  const locations = await locateAddresses(
    points.map(({houseNumber, street, postalCode}) => ({
      addressText: `${houseNumber} ${street}`,
      postalCode,
    })),
  );

  expect(locations.map(({lat}) => lat)).toEqual(points.map(({lat}) => lat));
});

test('any text gets a result', async () => {
  const word = fc.constantFrom(
    'Calle',
    'St',
    'N',
    'Urb',
    '#',
    ',',
    '1',
    '99999999999',
    "'",
    '{"\\',
    '東京',
    '📦',
    'constructor',
    'x'.repeat(280),
  );
  const text = fc.array(word, {maxLength: 12}).map(words => words.join(' '));
  const addresses = fc.sample(
    fc.record({
      addressText: text,
      postalCode: fc.constantFrom('', '05401', '{"'),
    }),
    {seed: 1, numRuns: 500},
  );

  expect(await locateAddresses(addresses)).toHaveLength(500);
});
