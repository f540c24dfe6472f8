import {importEndpoints, shipmentEndpoints} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  buildCsv,
  correctLocation,
  createDispatchedRoute,
  createDispatchedStop,
  createShipment,
  DESTINATION,
  editShipment,
  eraseRecipients,
  FAILURE,
  fetchStop,
  getShipment,
  listItems,
  listNotifications,
  listReviewTypes,
  offsetNorth,
  PONCE,
  sendUndo,
  uploadFile,
  voidProof,
} from '../../support/builders.ts';
import {
  deliverToLasLomas,
  LAS_LOMAS,
  LAS_LOMAS_DOOR,
  recordDoorProof,
} from '../../support/builders/pins.ts';
import {createTestCompany} from '../../support/testCompany.ts';

const LEARNED_PIN = {...LAS_LOMAS_DOOR, precision: 'street'};
const WRONG_DOOR = offsetNorth(LAS_LOMAS_DOOR, 900);

async function getNextPrecision(company) {
  return (await createShipment(company, LAS_LOMAS)).precision;
}

describe('a delivery to a doubtful pin', () => {
  test('is not listed as far away', async ({company}) => {
    await deliverToLasLomas(company);

    expect(await listReviewTypes(company)).toEqual([]);
  });

  test('locates a later shipment, whose detail names the visit', async ({
    company,
  }) => {
    const {occurredAt} = await deliverToLasLomas(company, {accuracyM: 50});

    expect(
      await getShipment(company, await createShipment(company, LAS_LOMAS)),
    ).toMatchObject({
      ...LEARNED_PIN,
      pinVisit: {occurredAt, driverName: company.driver.user.name},
    });
  });

  test('locates an open shipment to another unit of the building', async ({
    company,
  }) => {
    const shipment = await createShipment(company, {
      ...LAS_LOMAS,
      addressText: 'Urb Las Lomas, C/ 31 A17 Apto 2, San Juan',
    });

    await deliverToLasLomas(company);

    expect(await getShipment(company, shipment)).toMatchObject({
      ...LEARNED_PIN,
      events: [{type: 'manifested'}, {type: 'location_learned'}],
    });
  });

  test('locates an address that had no pin', async ({company}) => {
    const address = {
      addressText: '7 Camino Los Romero',
      postalCode: '',
      lat: null,
      lng: null,
    };

    const {snapshot} = await deliverToLasLomas(company, {}, address);

    expect(snapshot.precision).toBe('none');
    expect(await createShipment(company, address)).toMatchObject(LEARNED_PIN);
  });

  test('locates the address with a typo', async ({company}) => {
    await deliverToLasLomas(
      company,
      {},
      {addressText: '7 Calle Amapola, San Juan'},
    );

    expect(
      await createShipment(company, {
        ...LAS_LOMAS,
        addressText: '7 Calle Amaopla, San Juan',
      }),
    ).toMatchObject(LEARNED_PIN);
  });

  test("does not replace a file's coordinates", async ({company}) => {
    const openShipment = await createShipment(company, {
      ...LAS_LOMAS,
      ...DESTINATION,
    });

    await deliverToLasLomas(company);

    expect(await getShipment(company, openShipment)).toMatchObject(DESTINATION);
    expect(
      await createShipment(company, {...LAS_LOMAS, ...DESTINATION}),
    ).toMatchObject(DESTINATION);
  });

  test('does not replace a correction', async ({company}) => {
    const stop = await createDispatchedStop(company, LAS_LOMAS);
    await correctLocation(company, stop.shipment, DESTINATION);

    await recordDoorProof(company.driver, stop);

    expect(await createShipment(company, LAS_LOMAS)).toMatchObject({
      ...DESTINATION,
      precision: 'manual',
    });
  });

  test('does not locate the address for another company', async ({
    server,
    company,
  }) => {
    await deliverToLasLomas(company);

    expect(await getNextPrecision(await createTestCompany(server))).toBe(
      'area',
    );
  });
});

describe('nothing is learned from', () => {
  test.for([
    ['an accuracy of 51 m', {accuracyM: 51}],
    ['an unknown accuracy', {accuracyM: null}],
    ['a position far outside the postal code', PONCE.pin],
    ['a failure', FAILURE],
    ['a proof that awaits review', {requestReview: true}],
  ])('%s', async ([, fields], {company}) => {
    await deliverToLasLomas(company, fields);

    expect(await getNextPrecision(company)).toBe('area');
  });

  test('a position at the depot', async ({company}) => {
    await deliverToLasLomas(company, offsetNorth(company.homeDepot, 60));

    expect(await getNextPrecision(company)).toBe('area');
  });

  test('a proof whose address changed on the way', async ({company}) => {
    const stop = await createDispatchedStop(company, LAS_LOMAS);
    await editShipment(company, stop.shipment, {
      addressText: '7 Calle Amapola, San Juan',
    });

    await recordDoorProof(company.driver, stop);

    expect(await getNextPrecision(company)).toBe('area');
  });
});

describe('a pin learned at a wrong position', () => {
  test('is kept after one visit elsewhere', async ({company}) => {
    await deliverToLasLomas(company, WRONG_DOOR);
    await deliverToLasLomas(company);

    expect(await createShipment(company, LAS_LOMAS)).toMatchObject(WRONG_DOOR);
  });

  test('is replaced after two visits that agree', async ({company}) => {
    await deliverToLasLomas(company, WRONG_DOOR);
    await deliverToLasLomas(company);
    await deliverToLasLomas(company);

    expect(await createShipment(company, LAS_LOMAS)).toMatchObject(LEARNED_PIN);
  });
});

describe('reverting a learned pin', () => {
  test.for([
    ['a void', (company, proof) => voidProof(company, proof)],
    ['an undo', (company, proof) => sendUndo(company.driver, proof)],
  ])(
    '%s removes it from open and later shipments',
    async ([, revertProof], {company}) => {
      const shipment = await createShipment(company, LAS_LOMAS);

      await revertProof(company, await deliverToLasLomas(company));

      expect(await getShipment(company, shipment)).toMatchObject({
        lat: shipment.lat,
        precision: 'area',
        pinVisit: null,
      });
      expect(await getNextPrecision(company)).toBe('area');
    },
  );

  test("leaves another visit's position", async ({company}) => {
    const wrongProof = await deliverToLasLomas(company, WRONG_DOOR);
    await deliverToLasLomas(company);
    const shipment = await createShipment(company, LAS_LOMAS);

    await voidProof(company, wrongProof);

    expect(await getShipment(company, shipment)).toMatchObject(LEARNED_PIN);
  });

  test('reaches an import that was previewed with it', async ({company}) => {
    const proof = await deliverToLasLomas(company);
    const batch = await uploadFile(
      company,
      buildCsv(
        'Tracking,Recipient,Address,ZIP',
        `A1,Rita,"${LAS_LOMAS.addressText}",00921`,
      ),
    );
    await voidProof(company, proof);

    await company.admin.request(importEndpoints.save, {
      params: batch,
      body: {},
    });

    expect(batch.precisionCounts.street).toBe(1);
    expect((await listItems(company, shipmentEndpoints.list))[0]).toMatchObject(
      {trackingCode: 'A1', precision: 'area'},
    );
  });

  test('does not send the undo of a partial delivery to Review', async ({
    company,
  }) => {
    const stop = await createDispatchedStop(company, {
      ...LAS_LOMAS,
      boxCount: 2,
    });
    const proof = await recordDoorProof(company.driver, stop, {
      undeliveredBoxes: [{boxId: stop.shipment.boxes[1].id, reason: 'Damaged'}],
    });

    expect((await sendUndo(company.driver, proof)).body.undoStatus).toBe(
      'undone',
    );
  });

  test('is part of Erase recipient', async ({company}) => {
    const {shipmentId} = await deliverToLasLomas(company);

    await eraseRecipients(company, {id: shipmentId});

    expect(await getNextPrecision(company)).toBe('area');
  });
});

describe('on dispatched routes', () => {
  test('the driver at the building gets the pin without a notification', async ({
    company,
  }) => {
    const {stops} = await createDispatchedRoute(company, {
      shipments: [LAS_LOMAS, LAS_LOMAS],
    });

    await recordDoorProof(company.driver, stops[0]);

    expect((await fetchStop(company.driver, stops[1])).shipment).toMatchObject(
      LEARNED_PIN,
    );
    expect(await listNotifications(company.driver)).toEqual([]);
  });

  test('another driver is told once, however many stops and visits there are', async ({
    company,
  }) => {
    const driver = await company.createActor('driver');
    await createDispatchedRoute(company, {
      driver,
      shipments: [LAS_LOMAS, LAS_LOMAS],
    });

    await deliverToLasLomas(company);
    await deliverToLasLomas(company, offsetNorth(LAS_LOMAS_DOOR, 10));

    expect(await listNotifications(driver)).toMatchObject([
      {type: 'stop_changed', changes: ['pin']},
    ]);
  });

  test('a proof saved offline is not flagged for a pin learned meanwhile', async ({
    company,
  }) => {
    const stop = await createDispatchedStop(company, LAS_LOMAS);
    await deliverToLasLomas(company, WRONG_DOOR);

    expect(await recordDoorProof(company.driver, stop)).toMatchObject({
      status: 'applied',
      flags: [],
    });
  });
});
