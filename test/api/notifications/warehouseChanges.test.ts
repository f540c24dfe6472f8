import {countEndpoints, routeEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  closeRouteOfStop,
  createDispatchedRoute,
  createDispatchedStop,
  handOverShipments,
  holdWrongAddresses,
  listNotificationTypes,
  receiveBoxes,
  recordProof,
  WRONG_ADDRESS,
} from '../../support/builders.ts';

/** Each takes the stop of an earlier route, whose shipment has since been added to a route on the road. */
const REMOVALS = {
  'a handover': (company, {shipment}) =>
    handOverShipments(company, 'customer', shipment),
  'a missing box': (company, {shipment}) =>
    company.admin.request(countEndpoints.reportMissingBox, {
      params: shipment.boxes[0],
    }),
  'a late failure that holds': (company, stop) =>
    recordProof(company.driver, stop, WRONG_ADDRESS),
};

test.for(Object.keys(REMOVALS))(
  'a driver is told when %s removes a stop that is still at the depot',
  async (name, {company}) => {
    await holdWrongAddresses(company);
    const earlierStop = await createDispatchedStop(company);
    await closeRouteOfStop(company, earlierStop);
    await receiveBoxes(company, earlierStop.shipment.boxes);
    const driver = await company.createActor('driver');
    await company.dispatcher.request(routeEndpoints.addStops, {
      params: await createDispatchedRoute(company, {driver}),
      body: {shipmentIds: [earlierStop.shipmentId]},
    });

    await REMOVALS[name](company, earlierStop);

    expect(await listNotificationTypes(driver)).toContain('stop_canceled');
  },
);
