import {
  addDays,
  failureReasonEndpoints,
  holdEndpoints,
  routeBoardEndpoints,
  shipmentEndpoints,
} from '@tramo/domain';
import {describe, expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  allowOneAttempt,
  closeRouteOfStop,
  createDispatchedStop,
  createHeldShipment,
  createReturnedStop,
  editShipment,
  getRoute,
  getShipment,
  holdWrongAddresses,
  listItems,
  listReviewTypes,
  receiveBoxes,
  recordProof,
  routeShipments,
  scanAtReceiving,
  transferStop,
  WRONG_ADDRESS,
} from '../../support/builders.ts';

function listBoardShipments(company, type = 'delivery') {
  return listItems(company, routeBoardEndpoints.listShipments, {type});
}

function sendHoldCommand(company, name, {id}) {
  return company.dispatcher.send(holdEndpoints[name], {params: {id}});
}

test("a failure reason's next step is retry by default", async ({company}) => {
  await company.admin.request(failureReasonEndpoints.create, {
    body: {label: 'Flooded street'},
  });

  const reasons = await listItems(company, failureReasonEndpoints.list);

  expect(new Set(reasons.map(reason => reason.nextStep))).toEqual(
    new Set(['retry']),
  );
});

test("the board shows a return's last reason", async ({company}) => {
  await createReturnedStop(company);

  expect(await listBoardShipments(company)).toMatchObject([
    {lastFailureReason: 'Nobody home', hold: null},
  ]);
});

describe('a failure whose next step is hold', () => {
  test('puts the shipment in Review while the driver still has it', async ({
    company,
  }) => {
    await holdWrongAddresses(company);
    const stop = await createDispatchedStop(company);

    await recordProof(company.driver, stop, WRONG_ADDRESS);

    expect(await listReviewTypes(company)).toEqual(['held']);
  });

  test('shows in the return scan', async ({company}) => {
    await holdWrongAddresses(company);
    const stop = await createDispatchedStop(company);
    await recordProof(company.driver, stop, WRONG_ADDRESS);

    const {shipment} = await scanAtReceiving(
      company,
      stop.shipment.trackingCode,
    );

    expect(shipment).toMatchObject({
      state: 'received',
      attempts: 1,
      hold: 'for_office',
    });
  });

  test('keeps the return off the board', async ({company}) => {
    await createHeldShipment(company);

    expect(await listBoardShipments(company)).toEqual([]);
  });

  test('keeps the return off a route', async ({company}) => {
    const shipment = await createHeldShipment(company);

    await expect(routeShipments(company, [shipment])).rejects.toThrow(
      'shipment_not_routable',
    );
  });

  test('keeps a pickup off the board', async ({company}) => {
    await holdWrongAddresses(company);
    const stop = await createDispatchedStop(company, {type: 'pickup'});
    await recordProof(company.driver, stop, WRONG_ADDRESS);

    await closeRouteOfStop(company, stop);

    expect(await listBoardShipments(company, 'pickup')).toEqual([]);
  });

  test('stops holding when the driver delivers after all', async ({
    company,
  }) => {
    await holdWrongAddresses(company);
    const stop = await createDispatchedStop(company);
    await recordProof(company.driver, stop, WRONG_ADDRESS);

    await recordProof(company.driver, stop);

    expect(await getShipment(company, stop.shipment)).toMatchObject({
      state: 'delivered',
      hold: null,
    });
  });

  test('takes the shipment off its next route when it arrives late', async ({
    company,
  }) => {
    await holdWrongAddresses(company);
    const stop = await createDispatchedStop(company);
    await closeRouteOfStop(company, stop);
    await receiveBoxes(company, stop.shipment.boxes);
    const nextRoute = await routeShipments(company, [stop.shipment]);

    await recordProof(company.driver, stop, WRONG_ADDRESS);

    expect(await getRoute(company, nextRoute)).toMatchObject({stopCount: 0});
    expect(await getShipment(company, stop.shipment)).toMatchObject({
      state: 'received',
      hold: 'for_office',
    });
  });

  test('does not hold a shipment that is out with another driver', async ({
    company,
  }) => {
    await holdWrongAddresses(company);
    const stop = await createDispatchedStop(company);
    await transferStop(company, stop);

    await recordProof(company.driver, stop, WRONG_ADDRESS);

    expect(await getShipment(company, stop.shipment)).toMatchObject({
      state: 'out',
      hold: null,
    });
  });
});

test('a reason that was renamed while the phone was offline still holds the shipment', async ({
  company,
}) => {
  const {id} = await holdWrongAddresses(company);
  const stop = await createDispatchedStop(company);
  await company.admin.request(failureReasonEndpoints.update, {
    params: {id},
    body: {label: 'Bad address'},
  });

  await recordProof(company.driver, stop, WRONG_ADDRESS);

  expect(await getShipment(company, stop.shipment)).toMatchObject({
    hold: 'for_office',
  });
});

describe('a held shipment', () => {
  test('returns to the board when it is released', async ({company}) => {
    const shipment = await createHeldShipment(company);

    await sendHoldCommand(company, 'release', shipment);

    expect(await listBoardShipments(company)).toMatchObject([
      {id: shipment.id},
    ]);
    expect(await listReviewTypes(company)).toEqual([]);
  });

  test('cannot be released twice', async ({company}) => {
    const shipment = await createHeldShipment(company);
    await sendHoldCommand(company, 'release', shipment);

    const response = await sendHoldCommand(company, 'release', shipment);

    expect(response.body.error.code).toBe('review_item_resolved');
  });

  test('gains no attempt from its release', async ({company}) => {
    await allowOneAttempt(company);
    const shipment = await createHeldShipment(company);

    await sendHoldCommand(company, 'release', shipment);

    expect(await listReviewTypes(company)).toEqual(['max_attempts']);
  });

  test('stays held when its address is edited', async ({company}) => {
    const shipment = await createHeldShipment(company);

    await editShipment(company, shipment, {addressText: '10 Calle Sol'});

    expect(await listReviewTypes(company)).toEqual(['held']);
  });

  test.for(['reschedule', 'update'])(
    'is released by a later date: endpoint=%s',
    async (name, {company}) => {
      const shipment = await createHeldShipment(company);
      const serviceDate = addDays(company.today, 3);

      await company.dispatcher.request(shipmentEndpoints[name], {
        params: shipment,
        body: {serviceDate},
      });

      expect(await listBoardShipments(company)).toMatchObject([
        {serviceDate, hold: null},
      ]);
    },
  );
});

describe('holding a delivery for its client', () => {
  test('takes it out of Review and keeps it off the board', async ({
    company,
  }) => {
    const shipment = await createHeldShipment(company);

    await sendHoldCommand(company, 'holdForClient', shipment);

    expect(await listReviewTypes(company)).toEqual([]);
    expect(await listBoardShipments(company)).toEqual([]);
  });

  test('resolves the item of one with no attempt left', async ({company}) => {
    await allowOneAttempt(company);
    const {shipment} = await createReturnedStop(company);

    await sendHoldCommand(company, 'holdForClient', shipment);

    expect(await listReviewTypes(company)).toEqual([]);
  });

  test('is undone by a release', async ({company}) => {
    const shipment = await createHeldShipment(company);
    await sendHoldCommand(company, 'holdForClient', shipment);

    await sendHoldCommand(company, 'release', shipment);

    expect(await listBoardShipments(company)).toHaveLength(1);
  });

  test('is refused while it is out', async ({company}) => {
    const {shipment} = await createDispatchedStop(company);

    const response = await sendHoldCommand(company, 'holdForClient', shipment);

    expect(response.body.error.code).toBe('invalid_shipment_state');
  });
});
