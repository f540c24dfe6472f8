import {warehouseEndpoints} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  buildManifest,
  cancelShipment,
  createFailedRoute,
  createReceivedShipment,
  createShipment,
  saveBatch,
  scanAtReceiving,
  uploadFile,
} from '../../support/builders.ts';
import {DAY_MS, testClock} from '../../support/testClock.ts';

const YESTERDAY = '2026-03-10';

function getSummary(company, query = {}) {
  return company.dispatcher.request(warehouseEndpoints.getSummary, {query});
}

function getProgress(company) {
  return company.dispatcher.request(warehouseEndpoints.getProgress, {});
}

async function saveManifest(company, trackingCodes, fields = {}) {
  const batch = await uploadFile(
    company,
    buildManifest(...trackingCodes),
    fields,
  );
  await saveBatch(company, batch);
}

async function scanCodes(company, codes) {
  for (const code of codes) {
    await scanAtReceiving(company, code);
  }
}

async function arrangePreviousDay(server, arrangeState) {
  server.setTime(new Date(testClock.now() - DAY_MS));
  await arrangeState();
  server.setTime(null);
}

test('a manifest dated tomorrow is counted on the day it is saved', async ({
  company,
}) => {
  await saveManifest(company, ['A1', 'A2'], {serviceDate: '2026-03-12'});

  await scanAtReceiving(company, 'A1');

  expect(await getProgress(company)).toEqual({
    receivedBoxCount: 1,
    totalBoxCount: 2,
  });
});

test("a client's file and hand-typed shipments are separate manifests", async ({
  company,
}) => {
  await saveManifest(company, ['A1']);
  await createShipment(company);
  await createShipment(company);

  expect((await getSummary(company)).manifests).toMatchObject([
    {clientName: 'Acme', fileName: 'orders.csv', expectedBoxCount: 1},
    {clientName: 'Acme', fileName: null, expectedBoxCount: 2},
  ]);
});

describe('on the second day', () => {
  async function receiveIncompleteManifest(company) {
    await saveManifest(company, ['OLD1', 'OLD2', 'OLD3', 'OLD4']);
    await scanCodes(company, ['OLD1', 'OLD2', 'OLD3']);
  }

  test("today's manifest is counted separately from yesterday's shortage", async ({
    server,
    company,
  }) => {
    await arrangePreviousDay(server, () => receiveIncompleteManifest(company));
    await saveManifest(company, ['A1', 'A2', 'A3']);

    await scanCodes(company, ['A1', 'A2']);

    expect(await getProgress(company)).toEqual({
      receivedBoxCount: 2,
      totalBoxCount: 3,
    });
    expect(await getSummary(company)).toMatchObject({
      clients: [
        {
          receivedBoxCount: 2,
          expectedBoxCount: 3,
          missingBoxes: [{barcode: 'A3'}],
        },
      ],
      earlierShortages: [{date: YESTERDAY, missingBoxes: [{barcode: 'OLD4'}]}],
    });
  });

  test("a late box makes yesterday's manifest one of today", async ({
    server,
    company,
  }) => {
    await arrangePreviousDay(server, () => receiveIncompleteManifest(company));

    await scanAtReceiving(company, 'OLD4');

    expect(await getSummary(company)).toMatchObject({
      manifests: [{date: YESTERDAY, receivedBoxCount: 4, expectedBoxCount: 4}],
      earlierShortages: [],
    });
  });

  test("a return does not bring back yesterday's manifest", async ({
    server,
    company,
  }) => {
    await arrangePreviousDay(server, () =>
      createFailedRoute(company, {shipments: [{trackingCode: 'A1'}]}),
    );

    await scanAtReceiving(company, 'A1');

    expect((await getSummary(company)).manifests).toEqual([]);
  });
});

test('a canceled box is counted only if it arrived', async ({company}) => {
  await cancelShipment(company, await createShipment(company));
  await cancelShipment(company, await createReceivedShipment(company));

  expect(await getProgress(company)).toEqual({
    receivedBoxCount: 1,
    totalBoxCount: 1,
  });
});

test.for([
  [{}, 60],
  [{maxListedBoxCount: 50}, 50],
])(
  'the summary with the query %j lists %i of 60 missing boxes',
  async ([query, boxCount], {company}) => {
    await createShipment(company, {boxCount: 60});

    const {manifests} = await getSummary(company, query);

    expect([
      manifests[0].missingBoxCount,
      manifests[0].missingBoxes.length,
    ]).toEqual([60, boxCount]);
  },
);

describe('an unmanifested box', () => {
  function receiveExtraBox(company) {
    return company.dispatcher.request(
      warehouseEndpoints.receiveUnmanifestedPackage,
      {
        body: {
          scannedCode: 'LABEL',
          trackingCode: 'PX-1',
          clientId: company.client.id,
          addressText: '254 Calle Luna',
        },
      },
    );
  }

  test('is reported as extra', async ({company}) => {
    await saveManifest(company, ['A1']);

    await receiveExtraBox(company);

    expect((await getSummary(company)).clients).toMatchObject([
      {
        expectedBoxCount: 1,
        receivedBoxCount: 0,
        extraBoxCount: 1,
        extraBoxes: [{barcode: 'PX-1'}],
      },
    ]);
  });

  test('is removed by Undo, which frees its code', async ({company}) => {
    const {box} = await receiveExtraBox(company);

    await company.dispatcher.request(warehouseEndpoints.undoReceipt, {
      params: box,
    });

    expect((await getSummary(company)).clients).toEqual([]);
    expect((await receiveExtraBox(company)).outcome).toBe('received');
  });
});
