import {routeEndpoints} from '@tramo/domain';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';
import {
  cancelShipment,
  createDraftRoute,
  getRoute,
  loadBoxes,
} from '../../support/builders.ts';

test('a dispatch responds with the route as it is stored', async ({
  company,
}) => {
  const draft = await createDraftRoute(company, {shipments: [{}, {}]});
  await loadBoxes(company, draft);
  await cancelShipment(company, draft.stops[0].shipment);

  const route = await company.dispatcher.request(routeEndpoints.dispatch, {
    params: draft,
  });

  expect(route).toEqual(await getRoute(company, draft));
});
