import {getMediaId, importEndpoints} from '@tramo/domain';
import {portalPages} from '@tramo/server/clients/portal/portalRouter.ts';
import {describe, expect} from 'vitest';
import {test as apiTest} from '../../support/apiTest.ts';
import {
  buildManifest,
  createApiKey,
  createClient,
  createClosedSettlement,
  createDispatchedStop,
  createRate,
  createReceivedShipment,
  getClientParty,
  handOverShipments,
  recordProof,
  uploadImage,
} from '../../support/builders.ts';
import {createPortalBrowser, openPortal} from '../../support/pages.ts';
import {createTestCompany} from '../../support/testCompany.ts';

/** Each row holds a page, the status that its client gets, and the record that it names. A form is sent empty. */
const PAGE_TABLE = [
  ['get /', 200],
  ['get /export', 200],
  ['get /shipments/:id', 200, 'shipment'],
  ['get /media/:id', 200, 'photo'],
  ['get /media/:id', 200, 'counterSignature'],
  ['get /proofs', 200],
  ['get /proofs/archive?date=:today', 200, 'proof'],
  ['get /proofs/:id/pdf', 200, 'proof'],
  ['get /handovers/:id/pdf', 200, 'handover'],
  ['get /invoices', 200],
  ['get /invoices/:id/pdf', 200, 'invoice'],
  ['get /invoices/:id/xlsx', 200, 'invoice'],
  ['get /manifests', 200],
  ['get /manifests/report?date=:today&importId=:id', 200, 'upload'],
  ['get /uploads', 200],
  ['post /uploads', 400],
  ['get /uploads/:id', 200, 'upload'],
  ['get /import-template', 200],
  ['get /account', 200],
  ['post /account', 400],
];

async function createClientRecords(company, portal) {
  const {driver, dispatcher, client} = company;
  const stop = await createDispatchedStop(company, {trackingCode: 'OWN-1'});
  const proof = await recordProof(driver, stop, {
    photoUrl: await uploadImage(driver),
  });
  await createRate(company, getClientParty(client));
  const invoice = await createClosedSettlement(company, getClientParty(client));
  const handover = await handOverShipments(
    company,
    'customer',
    await createReceivedShipment(company, {trackingCode: 'OWN-2'}),
  );
  const upload = await portal.uploadFile(buildManifest('OWN-3'));
  await dispatcher.request(importEndpoints.save, {params: upload, body: {}});
  return {
    shipment: stop.shipmentId,
    proof: proof.id,
    photo: getMediaId(proof.photoUrl),
    handover: handover.id,
    counterSignature: getMediaId(handover.signatureUrl),
    invoice: invoice.id,
    upload: upload.id,
  };
}

const test = apiTest.extend(
  'scenario',
  {scope: 'file'},
  async ({sharedServer}) => {
    const company = await createTestCompany(sharedServer);
    const owner = await openPortal(company);
    const {accessToken, refreshToken} = company.admin.session;
    const {key} = await createApiKey(company);
    return {
      today: company.today,
      records: await createClientRecords(company, owner),
      owner,
      otherClient: await openPortal(company, await createClient(company)),
      otherCompany: await openPortal(await createTestCompany(sharedServer)),
      anonymous: createPortalBrowser(sharedServer),
      apiKey: createPortalBrowser(sharedServer, {
        Authorization: `Bearer ${key}`,
        Cookie: `session=${key}`,
      }),
      admin: createPortalBrowser(sharedServer, {
        Authorization: `Bearer ${accessToken}`,
        Cookie: `session=${refreshToken}`,
      }),
    };
  },
);

test('the table holds every page that needs a session', () => {
  expect(new Set(PAGE_TABLE.map(([title]) => title.split('?')[0]))).toEqual(
    new Set(portalPages.map(({method, path}) => `${method} ${path}`)),
  );
});

test.for(['/sign-in', '/sign-out', '/uploads', '/account'])(
  'post %s needs the origin of the portal',
  async (path, {scenario}) => {
    for (const headers of [
      {Origin: 'https://other.example'},
      {Origin: 'null'},
      {},
    ]) {
      expect((await scenario.owner.submitForm(path, {}, headers)).status).toBe(
        403,
      );
    }
  },
);

describe.each(PAGE_TABLE)('%s', (title, expectedStatus, recordName) => {
  function requestPage(scenario, actorName) {
    const [method, template] = title.split(' ');
    const path = template
      .replace(':id', scenario.records[recordName])
      .replace(':today', scenario.today);
    return method === 'get'
      ? scenario[actorName].getPage(path)
      : scenario[actorName].submitForm(path);
  }

  test('admits its client', async ({scenario}) => {
    expect((await requestPage(scenario, 'owner')).status).toBe(expectedStatus);
  });

  test.for(['anonymous', 'admin', 'apiKey'])(
    'sends %s to the sign-in',
    async (actorName, {scenario}) => {
      expect((await requestPage(scenario, actorName)).location).toBe(
        '/portal/sign-in',
      );
    },
  );

  test("shows another client nothing of the owner's", async ({scenario}) => {
    expect((await requestPage(scenario, 'otherClient')).html).not.toMatch(
      /Acme|OWN-|Rita|orders\.csv|2026-0001/,
    );
  });

  if (recordName) {
    test.for(['otherClient', 'otherCompany'])(
      `has no ${recordName} for %s`,
      async (actorName, {scenario}) => {
        expect((await requestPage(scenario, actorName)).status).toBe(404);
      },
    );
  }
});
