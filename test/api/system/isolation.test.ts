import {describe, expect} from 'vitest';
import {test as apiTest} from '../../support/apiTest.ts';
import {createRecords} from '../../support/createRecords.ts';
import {PUBLIC} from '../../support/endpoint-rows/roles.ts';
import {ENDPOINT_TABLE} from '../../support/endpointTable.ts';
import {createTestCompany} from '../../support/testCompany.ts';

// A leak is any effect of one party's records on another's response, so counts and workbooks are covered too.

/** Their responses hold none of the records. */
const CONSTANT_TITLES = [
  'GET /address-coverage',
  'GET /auth/user',
  'GET /company/public-pages',
  'GET /company/regional-options',
  'GET /import-template',
];
/** Every driver of a company gets the same response. */
const COMPANY_WIDE_TITLES = ['GET /company', 'GET /failure-reasons'];

const ROWS = ENDPOINT_TABLE.filter(
  ({title, endpoint, roles, recordNames}) =>
    endpoint.method === 'get' &&
    roles !== PUBLIC &&
    recordNames.length === 0 &&
    !CONSTANT_TITLES.includes(title),
);

/** Returns, by title, the response that each kind of reader gets. */
async function readResponses({company, otherCompany, otherDriver}) {
  const responses = {};
  for (const {title, endpoint, roles, buildRequest} of ROWS) {
    const readers = {
      owner: company[roles[0]],
      otherCompany: otherCompany[roles[0]],
      ...(roles.includes('driver') && {driver: company.driver, otherDriver}),
    };
    responses[title] = {};
    for (const [name, actor] of Object.entries(readers)) {
      responses[title][name] = await actor.request(endpoint, buildRequest());
    }
  }
  return responses;
}

const test = apiTest.extend(
  'responses',
  {scope: 'file'},
  async ({sharedServer}) => {
    const company = await createTestCompany(sharedServer);
    const parties = {
      company,
      otherCompany: await createTestCompany(sharedServer),
      otherDriver: await company.createActor('driver'),
    };
    // A response can hold the time of day, so the clock is stopped.
    sharedServer.advanceTime(0);
    const before = await readResponses(parties);
    await createRecords(company);
    const after = await readResponses(parties);
    sharedServer.resetTime();
    return {before, after};
  },
);

describe.each(ROWS)('$title', ({title, roles}) => {
  test("changes with the caller's own records", ({
    responses: {before, after},
  }) => {
    expect(after[title].owner).not.toEqual(before[title].owner);
  });

  test('returns nothing of another company', ({responses: {before, after}}) => {
    expect(after[title].otherCompany).toEqual(before[title].otherCompany);
  });

  if (roles.includes('driver') && !COMPANY_WIDE_TITLES.includes(title)) {
    test("changes with the driver's own records", ({
      responses: {before, after},
    }) => {
      expect(after[title].driver).not.toEqual(before[title].driver);
    });

    test('returns nothing of another driver', ({
      responses: {before, after},
    }) => {
      expect(after[title].otherDriver).toEqual(before[title].otherDriver);
    });
  }
});
