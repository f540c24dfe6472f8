import {locationEndpoints, proofEndpoints} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  cancelShipment,
  closeRoute,
  closeRouteOfStop,
  createDispatchedRoute,
  createDispatchedStop,
  createDraftRoute,
  DESTINATION,
  editShipment,
  listNotifications,
  listNotificationTypes,
  offsetNorth,
  recordFailure,
  recordProof,
  scanAtReceiving,
  transferStop,
  voidProof,
} from '../../support/builders.ts';

describe('a change of a dispatched route', () => {
  test('a cancellation names the stop and the boxes to bring back', async ({
    company,
  }) => {
    const stop = await createDispatchedStop(company, {boxCount: 2});

    await cancelShipment(company, stop.shipment);

    expect(await listNotifications(company.driver)).toMatchObject([
      {
        type: 'stop_canceled',
        shipmentId: stop.shipmentId,
        stops: [{id: stop.id, seq: 1, carriedBoxCount: 2}],
      },
    ]);
  });

  test('a closing does not ask for a box that a late proof delivered', async ({
    company,
  }) => {
    const route = await createDispatchedRoute(company, {shipments: [{}, {}]});
    await closeRoute(company, route, {failPendingStops: true});

    await recordProof(company.driver, route.stops[0]);

    expect(await listNotifications(company.driver)).toMatchObject([
      {
        type: 'route_closed',
        stops: [{carriedBoxCount: 0}, {carriedBoxCount: 1}],
      },
    ]);
  });

  test('a cancellation reaches the driver who could retry the failed stop', async ({
    company,
  }) => {
    const stop = await createDispatchedStop(company);
    await recordFailure(company.driver, stop);

    await cancelShipment(company, stop.shipment);

    expect(await listNotificationTypes(company.driver)).toEqual([
      'stop_canceled',
    ]);
  });

  test('a transfer of many stops is one notification for each driver', async ({
    company,
  }) => {
    const route = await createDispatchedRoute(company, {
      shipments: [{boxCount: 2}, {boxCount: 3}],
    });

    const {driver} = await transferStop(company, route.stops[0]);

    const stops = [{carriedBoxCount: 2}, {carriedBoxCount: 3}];
    expect(await listNotifications(company.driver)).toMatchObject([
      {type: 'stops_transferred_out', otherDriverName: 'Tomás Relief', stops},
    ]);
    expect(await listNotifications(driver)).toMatchObject([
      {type: 'stops_transferred_in', otherDriverName: 'Diego Driver', stops},
    ]);
  });

  test.for([
    ['address', {addressText: '9 Calle Sol, Ponce'}],
    ['recipient', {recipientName: 'Nora Neighbor'}],
    ['window', {windowStart: '09:00', windowEnd: '12:00'}],
    ['amount', {collectAmount: '45.50'}],
    ['phone', {phone: '787-555-0199'}],
    ['note', {notes: 'Use the side gate'}],
  ])('an edit names the changed %s', async ([change, fields], {company}) => {
    const stop = await createDispatchedStop(company);

    await editShipment(company, stop.shipment, fields);

    expect(await listNotifications(company.driver)).toMatchObject([
      {type: 'stop_changed', changes: [change]},
    ]);
  });

  test('a corrected location names the pin', async ({company}) => {
    const stop = await createDispatchedStop(company);

    await company.dispatcher.request(locationEndpoints.correct, {
      params: stop.shipment,
      body: offsetNorth(DESTINATION, 300),
    });

    expect(await listNotifications(company.driver)).toMatchObject([
      {type: 'stop_changed', changes: ['pin']},
    ]);
  });

  test('a corrected weight notifies nobody', async ({company}) => {
    const stop = await createDispatchedStop(company);

    await editShipment(company, stop.shipment, {weightLb: 12});

    expect(await listNotifications(company.driver)).toEqual([]);
  });

  test('a close lists the stops that were pending', async ({company}) => {
    const route = await createDispatchedRoute(company, {
      shipments: [{}, {}, {}],
    });
    await recordProof(company.driver, route.stops[0]);

    await closeRoute(company, route, {failPendingStops: true});

    expect(await listNotifications(company.driver)).toMatchObject([
      {type: 'route_closed', stops: [{seq: 2}, {seq: 3}]},
    ]);
  });

  test('an ordinary day notifies nobody', async ({company}) => {
    const stop = await createDispatchedStop(company);
    await recordProof(company.driver, stop);

    await closeRouteOfStop(company, stop);

    expect(await listNotifications(company.driver)).toEqual([]);
  });

  test("the first driver's late proof tells the second to skip the stop", async ({
    company,
  }) => {
    const stop = await createDispatchedStop(company);
    const {driver} = await transferStop(company, stop);

    await recordProof(company.driver, stop);

    expect(await listNotificationTypes(driver)).toEqual([
      'stops_transferred_in',
      'stop_completed',
    ]);
  });

  test("scanning a pending stop's box at Receiving tells its driver", async ({
    company,
  }) => {
    const stop = await createDispatchedStop(company);

    await scanAtReceiving(company, stop.shipment.boxes[0].barcode, {
      confirmed: true,
    });

    expect(await listNotificationTypes(company.driver)).toEqual([
      'stop_returned',
    ]);
  });
});

test('a change of an undispatched route notifies nobody', async ({company}) => {
  const route = await createDraftRoute(company);

  await cancelShipment(company, route.stops[0].shipment);

  expect(await listNotifications(company.driver)).toEqual([]);
});

describe('a proof', () => {
  test('that is held says so, although its route is closed', async ({
    company,
  }) => {
    const stop = await createDispatchedStop(company);
    await cancelShipment(company, stop.shipment);
    await closeRouteOfStop(company, stop);

    await recordProof(company.driver, stop);

    expect(await listNotificationTypes(company.driver)).toEqual([
      'stop_canceled',
      'proof_held',
    ]);
  });

  test.for([
    ['accept', 'proof_accepted'],
    ['reject', 'proof_rejected'],
  ])(
    'that a manager decides to %s says only that',
    async ([decision, type], {company}) => {
      const stop = await createDispatchedStop(company);
      const proof = await recordProof(company.driver, stop, {
        requestReview: true,
      });

      await company.admin.request(proofEndpoints[decision], {params: proof});

      expect(await listNotificationTypes(company.driver)).toEqual([type]);
    },
  );

  test("that is decided leaves another stop's notice of its review", async ({
    company,
  }) => {
    const {stops} = await createDispatchedRoute(company, {shipments: [{}, {}]});
    const proof = await recordProof(company.driver, stops[0], {
      requestReview: true,
    });
    await recordProof(company.driver, stops[1], {requestReview: true});

    await company.admin.request(proofEndpoints.accept, {params: proof});

    expect(await listNotifications(company.driver)).toMatchObject([
      {type: 'proof_held', stops: [{seq: 2}]},
      {type: 'proof_accepted', stops: [{seq: 1}]},
    ]);
  });

  test('that is voided says so', async ({company}) => {
    const proof = await recordProof(
      company.driver,
      await createDispatchedStop(company),
    );

    await voidProof(company, proof);

    expect(await listNotifications(company.driver)).toMatchObject([
      {type: 'proof_voided', stops: [{carriedBoxCount: 1}]},
    ]);
  });
});
