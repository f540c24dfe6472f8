import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  correctLocation,
  createDispatchedRoute,
  createDispatchedStop,
  createShipment,
  DESTINATION,
  editShipment,
  FAILURE,
  fetchStop,
  getShipment,
  listNotifications,
  listReviewTypes,
  offsetNorth,
  PONCE,
} from '../../support/builders.ts';
import {
  deliverToLasLomas,
  getNextPrecision,
  LAS_LOMAS,
  LAS_LOMAS_DOOR,
  LEARNED_PIN,
  recordDoorProof,
  WRONG_DOOR,
} from '../../support/builders/pins.ts';
import {createTestCompany} from '../../support/testCompany.ts';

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
