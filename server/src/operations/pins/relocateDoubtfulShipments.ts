import {
  getElement,
  isAwaitingVisit,
  isPinDoubtful,
  isShipmentUnrouted,
  type ChangeMessage,
} from '@tramo/domain';
import type pg from 'pg';
import {
  getCompany,
  listCompanyIdsOfCountry,
} from '../../accounts/companies/companyQueries.ts';
import {locateAddressBatch} from '../../geocoding/createGeocoder.ts';
import type {ChangeContext} from '../../platform/context.ts';
import type {ChangePublisher} from '../../platform/db/createChangePublisher.ts';
import {runTransaction} from '../../platform/db/runTransaction.ts';
import {applyLocation} from '../../shipments/locateShipments.ts';
import {listDoubtfulShipmentIds} from '../../shipments/pinQueries.ts';
import {refreshSearchText} from '../../shipments/search/searchText.ts';
import {getShipments} from '../../shipments/shipmentQueries.ts';
import {movePins} from './movePins.ts';

/** A batch holds the company's lock, so it is small, and the company's own commands run between batches. */
const BATCH_SIZE = 100;

async function relocateBatch(
  context: ChangeContext,
  shipmentIds: string[],
): Promise<number> {
  const formerShipments = (await getShipments(context, shipmentIds)).filter(
    shipment => isAwaitingVisit(shipment) && isPinDoubtful(shipment),
  );
  const locations = await locateAddressBatch(context, formerShipments);
  const shipments = formerShipments.map((shipment, index) => {
    const located = applyLocation(shipment, getElement(locations, index));
    // A new postal code would count as a change of the address that a driver holds.
    return isShipmentUnrouted(shipment)
      ? located
      : {...located, postalCode: shipment.postalCode};
  });
  await movePins(context, formerShipments, shipments, {
    type: 'location_geocoded',
  });
  for (const [index, {id, postalCode}] of shipments.entries()) {
    if (postalCode !== getElement(formerShipments, index).postalCode) {
      await refreshSearchText(context, id);
    }
  }
  return shipments.filter(shipment => !isPinDoubtful(shipment)).length;
}

/** Geocodes again the doubtful pins of every company of `country`. Returns how many are now precise. */
export async function relocateDoubtfulShipments(
  pool: pg.Pool,
  changePublisher: ChangePublisher,
  country: string,
): Promise<{doubtfulCount: number; preciseCount: number}> {
  const totals = {doubtfulCount: 0, preciseCount: 0};
  for (const companyId of await listCompanyIdsOfCountry(pool, country)) {
    const company = await getCompany({db: pool, companyId}, new Date());
    const shipmentIds = await listDoubtfulShipmentIds({db: pool, companyId});
    totals.doubtfulCount += shipmentIds.length;
    for (let offset = 0; offset < shipmentIds.length; offset += BATCH_SIZE) {
      const changes: ChangeMessage[] = [];
      totals.preciseCount += await runTransaction(
        pool,
        db =>
          relocateBatch(
            {
              db,
              companyId,
              company,
              now: new Date(),
              actor: null,
              publishChange: change => changes.push(change),
              // No webhook reports a new pin or zone.
              publishEvent: () => undefined,
            },
            shipmentIds.slice(offset, offset + BATCH_SIZE),
          ),
        companyId,
      );
      changes.forEach(message =>
        changePublisher.publishChange({companyId, message}),
      );
    }
  }
  await changePublisher.flushChanges();
  return totals;
}
