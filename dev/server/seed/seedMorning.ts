import {
  DEFAULT_FAILURE_REASONS,
  getElement,
  type Route,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import {NEIGHBORHOODS} from '../../sample/streetGrid.ts';
import type {LoginName} from '../../sample/testLogins.ts';
import {
  dispatchShipments,
  loadStops,
  planRoute,
  receiveShipments,
  recordSampleProof,
} from './sampleOperations.ts';
import {createSampleShipments} from './sampleShipments.ts';
import type {SampleCompany} from './seedCompany.ts';

const STOPS_PER_FAILURE = 7;

async function visitStops(
  company: SampleCompany,
  driver: LoginName,
  route: Route,
  stopCount: number,
): Promise<void> {
  company.clock.setLocalTime('08:50');
  for (const stop of route.stops.slice(0, stopCount)) {
    const reason =
      stop.seq % STOPS_PER_FAILURE === 0
        ? getElement(
            DEFAULT_FAILURE_REASONS.es,
            stop.seq / STOPS_PER_FAILURE - 1,
          )
        : null;
    await recordSampleProof(
      company,
      driver,
      stop,
      reason ? {kind: 'failed', reason} : {},
    );
  }
}

/** Leaves two routes on the road, one loading, one in draft, and the rest of the cargo arriving. */
export async function seedMorning(company: SampleCompany): Promise<void> {
  function createZoneShipments(
    neighborhoodIndex: number,
    count: number,
  ): Promise<ShipmentWithBoxes[]> {
    return createSampleShipments(
      company,
      getElement(NEIGHBORHOODS, neighborhoodIndex),
      count,
    );
  }

  company.clock.setLocalTime('06:15');
  const santurce = await createZoneShipments(0, 44);
  const condado = await createZoneShipments(1, 44);
  const hatoRey = await createZoneShipments(2, 40);
  const viejoSanJuan = await createZoneShipments(3, 36);
  const rioPiedras = await createZoneShipments(4, 36);

  company.clock.setLocalTime('06:30');
  await receiveShipments(
    company,
    [santurce, condado, hatoRey, viejoSanJuan].flatMap(shipments =>
      shipments.slice(0, -6),
    ),
  );

  company.clock.setLocalTime('08:10');
  const santurceRoute = await dispatchShipments(
    company,
    'luis',
    santurce.slice(0, 24),
  );
  const condadoRoute = await dispatchShipments(
    company,
    'marisol',
    condado.slice(0, 28),
  );
  await visitStops(company, 'luis', santurceRoute, 11);
  await visitStops(company, 'marisol', condadoRoute, 19);

  company.clock.setLocalTime('09:50');
  await receiveShipments(company, rioPiedras.slice(0, -6));
  const hatoReyRoute = await planRoute(company, 'javier', hatoRey.slice(0, 22));
  await loadStops(company, hatoReyRoute.stops.slice(4));
  await planRoute(company, 'nilda', viejoSanJuan.slice(0, 14));
}
