import {createSeededRandom} from '@tramo/domain';
import {expect} from 'vitest';
import {z} from 'zod';
import {test as apiTest} from '../../support/apiTest.ts';
import {
  createNamedRecords,
  createRecords,
} from '../../support/createRecords.ts';
import {ENDPOINT_TABLE} from '../../support/endpointTable.ts';
import {createTestCompany} from '../../support/testCompany.ts';

/** The fraction of all field and value pairs that is sent. MALFORMED_SAMPLE_RATE=1 sends them all. */
const SAMPLE_RATE = Number(process.env.MALFORMED_SAMPLE_RATE ?? 0.08);

const MALFORMED_VALUES = [
  ...[null, true, [], [null], [[]], {}, {length: 1}, {toString: 1}],
  ...[0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 53, 1e308],
  ...[
    '',
    ' ',
    'a\0b',
    '\uD800',
    'x'.repeat(3000),
    "'; --",
    '%',
    '\\',
    '😀',
    '__proto__',
    'constructor',
  ],
  ...['NaN', '1e400', '9'.repeat(40), '-0.00001'],
  ...[
    '2027-02-30',
    '0000-01-01',
    '1900-01-01',
    '2999-12-31',
    '2027-01-01T25:00:00Z',
    '2027-01-01T00:00:00+23:59',
  ],
  JSON.parse('['.repeat(1000) + ']'.repeat(1000)),
];

function listFields(endpoint) {
  return ['params', 'query', 'body'].flatMap(part => {
    const {properties = {}} = endpoint[part]
      ? z.toJSONSchema(endpoint[part], {io: 'input', unrepresentable: 'any'})
      : {};
    return Object.keys(properties).map(name => ({part, name}));
  });
}

/** A URL and a multipart field hold only well-formed text. */
function convertToText(value) {
  return typeof value === 'string'
    ? value.toWellFormed()
    : JSON.stringify(value);
}

const ROWS = ENDPOINT_TABLE.filter(row => listFields(row.endpoint).length > 0);

/** Returns the cases that failed. */
async function sendMalformedRequests(row, {company, records}) {
  const {endpoint, roles, buildRequest} = row;
  const getRandom = createSeededRandom(ROWS.indexOf(row));
  const cases = listFields(endpoint).flatMap(field =>
    MALFORMED_VALUES.map(value => ({...field, value, rank: getRandom()})),
  );
  const sampledCases = cases
    .toSorted((first, second) => first.rank - second.rank)
    .slice(0, Math.ceil(SAMPLE_RATE * cases.length));

  const failures = [];
  for (const {part, name, value} of sampledCases) {
    const request = buildRequest(records);
    request[part] = {
      ...request[part],
      [name]: part === 'body' && !request.file ? value : convertToText(value),
    };
    const {status} = await company[roles?.[0] ?? 'anonymous'].send(
      endpoint,
      request,
    );
    // An ended session would keep every value from reaching its handler.
    if (status >= 500 || (roles && status === 401)) {
      failures.push(`${part}.${name}=${JSON.stringify(value).slice(0, 40)}`);
    }
  }

  return failures;
}

const test = apiTest.extend(
  'readOnlyFixture',
  {scope: 'file'},
  async ({sharedServer}) => {
    const company = await createTestCompany(sharedServer);
    return {company, records: await createRecords(company)};
  },
);

test.for(ROWS.filter(({endpoint}) => endpoint.method === 'get'))(
  '$title gives no 500 for a malformed value',
  async (row, {readOnlyFixture}) => {
    expect(await sendMalformedRequests(row, readOnlyFixture)).toEqual([]);
  },
);

test.for(ROWS.filter(({endpoint}) => endpoint.method !== 'get'))(
  '$title gives no 500 for a malformed value',
  async (row, {company}) => {
    const records = await createNamedRecords(company, row.recordNames);

    expect(await sendMalformedRequests(row, {company, records})).toEqual([]);
  },
);
