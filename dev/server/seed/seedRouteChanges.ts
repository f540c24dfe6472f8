import {
  getElement,
  getPendingStops,
  notificationEndpoints,
  routeEndpoints,
  shipmentEndpoints,
  type Route,
} from '@tramo/domain';
import {NEIGHBORHOODS} from '../../sample/streetGrid.ts';
import type {LoginName} from '../../sample/testLogins.ts';
import {DRIVERS} from './sampleDrivers.ts';
import {receiveShipments} from './sampleOperations.ts';
import {createSampleShipments} from './sampleShipments.ts';
import type {SampleCompany} from './seedCompany.ts';

const CONDADO_INDEX = 1;

async function getFirstRoute(
  {getApi}: SampleCompany,
  driver: LoginName,
): Promise<Route> {
  const {items} = await getApi(driver).request(routeEndpoints.listAssigned, {});
  return getElement(items, 0);
}

async function acknowledgeEarlierChanges({
  getApi,
}: SampleCompany): Promise<void> {
  for (const api of DRIVERS.map(getApi)) {
    const {notifications} = await api.request(routeEndpoints.listAssigned, {});
    for (const {id} of notifications) {
      await api.request(notificationEndpoints.acknowledge, {params: {id}});
    }
  }
}

/** Seeds changes that their drivers have not seen: a canceled stop for Luis, and a rush delivery and a new note for Marisol. */
export async function seedRouteChanges(company: SampleCompany): Promise<void> {
  const api = company.getApi('manager');
  const luisRoute = await getFirstRoute(company, 'luis');
  const marisolRoute = await getFirstRoute(company, 'marisol');
  company.clock.setLocalTime('10:50');
  await acknowledgeEarlierChanges(company);

  await api.request(shipmentEndpoints.cancel, {
    params: {id: getElement(getPendingStops(luisRoute), 14).shipmentId},
    body: {reason: 'withdrawn'},
  });

  const rushOrders = await createSampleShipments(
    company,
    getElement(NEIGHBORHOODS, CONDADO_INDEX),
    1,
  );
  await receiveShipments(company, rushOrders);
  await api.request(routeEndpoints.addStops, {
    params: {id: marisolRoute.id},
    body: {shipmentIds: rushOrders.map(shipment => shipment.id)},
  });
  await api.request(shipmentEndpoints.update, {
    params: {id: getElement(getPendingStops(marisolRoute), 1).shipmentId},
    body: {notes: 'Entrar por el portón lateral'},
  });
}
