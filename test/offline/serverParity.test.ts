import {
  closeRouteOfStop,
  createReturnedStop,
  createDispatchedStop,
  loadAndDispatchRoute,
  recordProof,
  routeShipments,
  sendProof,
} from '../support/builders';
import {BOTH_SERVERS} from '../support/screenServers';
import {createTestCompany} from '../support/testCompany';

// The queue's fault tests rely on the in-memory server responding to a proof as the real one does.
describe.each(BOTH_SERVERS)('the $name server', server => {
  test('holds a late proof of a shipment that was returned and dispatched again', async () => {
    const company = await createTestCompany(server);
    const stop = await createReturnedStop(company);
    await closeRouteOfStop(company, stop);
    await loadAndDispatchRoute(
      company,
      await routeShipments(company, [stop.shipment]),
    );

    const proof = await recordProof(company.driver, stop);

    expect(proof.status).toBe('pending_review');
  });

  test('refuses another proof with a stored id', async () => {
    const company = await createTestCompany(server);
    const stop = await createDispatchedStop(company);
    const {id} = await recordProof(company.driver, stop);

    const response = await sendProof(company.driver, stop, {
      id,
      receiverName: 'Nora Neighbor',
    });

    expect(response.status).toBe(409);
  });
});
