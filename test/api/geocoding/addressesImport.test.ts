import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {gzipSync} from 'node:zlib';
import {importAddressFile} from '@tramo/server/geocoding/importAddressFile.ts';
import {expect} from 'vitest';
import {test as apiTest} from '../../support/apiTest.ts';
import {runNpmScript} from '../../support/runNpmScript.ts';

// Address points are shared within a country, so each test loads a country of its own.

const HEADER = 'LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE';

const test = apiTest
  .extend('pool', ({server}) => server.dependencies.pool)
  .extend('createFile', async ({}, {onCleanup}) => {
    const directory = await mkdtemp(path.join(tmpdir(), 'tramo-addresses-'));
    onCleanup(() => rm(directory, {recursive: true}));
    return async (name, content) => {
      await writeFile(path.join(directory, name), content);
      return path.join(directory, name);
    };
  });

function createCsv(rowCount) {
  const rows = Array.from(
    {length: rowCount},
    (_, index) => `-70.6,-33.4,${index + 1},Calle Ñuñoa,,Santiago,,,`,
  );
  return [HEADER, ...rows].join('\n');
}

async function countPoints(pool, country) {
  const {rows} = await pool.query(
    `SELECT count(*) FROM address_points
     JOIN streets ON streets.id = street_id JOIN localities ON localities.id = locality_id
     WHERE country = $1`,
    [country],
  );
  return rows[0].count;
}

test('addresses:import makes the addresses of a gzipped file locatable', async ({
  server,
  company,
  createFile,
}) => {
  const filePath = await createFile('points.csv.gz', gzipSync(createCsv(2)));

  const {stdout} = await runNpmScript('addresses:import', [
    '--country',
    'cl',
    filePath,
  ]);

  expect(stdout).toContain('Address points loaded: 2');
  expect(
    await server.dependencies.geocoder.locateAddresses(
      {id: company.id, country: 'CL'},
      [{addressText: 'Calle Nunoa 2, Santiago', postalCode: ''}],
    ),
  ).toEqual([{lat: -33.4, lng: -70.6, precision: 'exact'}]);
});

test('addresses:import names the columns that a wrong file lacks', async ({
  createFile,
}) => {
  const filePath = await createFile('clients.csv', 'number,street\n1,Luna');

  expect(
    await runNpmScript('addresses:import', ['--country', 'US', filePath]),
  ).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/clients\.csv: .* lacks LON, LAT\n$/),
  });
});

test('a second import of a file adds no duplicates', async ({
  pool,
  createFile,
}) => {
  const filePath = await createFile('points.csv', createCsv(3));

  await importAddressFile(pool, 'AR', filePath);
  await importAddressFile(pool, 'AR', filePath);

  expect(await countPoints(pool, 'AR')).toBe(3);
});

test('a file of several chunks, saved on Windows, is loaded whole', async ({
  pool,
  createFile,
}) => {
  const content = createCsv(8000)
    .replaceAll('Calle Ñuñoa', '"Calle Ñuñoa"')
    .replaceAll('\n', '\r\n');

  await importAddressFile(
    pool,
    'UY',
    await createFile('points.csv', `\ufeff${content}`),
  );

  expect(await countPoints(pool, 'UY')).toBe(8000);
});

test('rows without a position, a number or a street are skipped and counted', async ({
  pool,
  createFile,
}) => {
  const invalidRows = [
    ',,5,Luna',
    '0,0,5,Luna',
    '-70,95,5,Luna',
    '-70,-33,,Luna',
    '-70,-33,5,',
  ];
  const filePath = await createFile(
    'points.csv',
    [createCsv(1), ...invalidRows].join('\n'),
  );

  expect(await importAddressFile(pool, 'PE', filePath)).toEqual({
    pointCount: 1,
    skippedRowCount: 5,
  });
});

test('a truncated download loads nothing', async ({pool, createFile}) => {
  const filePath = await createFile(
    'points.csv.gz',
    gzipSync(createCsv(30_000)).subarray(0, -100),
  );

  await expect(importAddressFile(pool, 'BO', filePath)).rejects.toThrow(
    'unexpected end of file',
  );
  expect(await countPoints(pool, 'BO')).toBe(0);
});

test.for([
  ['an empty file', '', 'expected an OpenAddresses'],
  ['a file with only a header', `${HEADER}\n`, 'no row has coordinates'],
  [
    'an unclosed quote',
    `${createCsv(1)}\n-70,-33,5,"Luna\n`,
    'row 3: Quoted field unterminated',
  ],
])('%s is refused', async ([, content, message], {pool, createFile}) => {
  await expect(
    importAddressFile(pool, 'PY', await createFile('points.csv', content)),
  ).rejects.toThrow(message);
});
