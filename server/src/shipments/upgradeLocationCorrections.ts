import {
  createPinKey,
  getCoordinates,
  groupBy,
  isPinShareable,
} from '@tramo/domain';
import type pg from 'pg';
import {getCompany} from '../accounts/companies/companyQueries.ts';
import {
  saveLocationCorrection,
  type PinScope,
} from '../geocoding/companyPins.ts';
import {
  createCorrectionKey,
  deleteLegacyCorrection,
  listLegacyCorrections,
  updateLegacyCorrectionTerms,
  type LegacyCorrection,
} from '../geocoding/locationCorrectionQueries.ts';
import {runTransaction} from '../platform/db/runTransaction.ts';
import {listCorrectedShipments} from './pinQueries.ts';

async function upgradeCompanyCorrections(
  scope: PinScope,
  corrections: LegacyCorrection[],
): Promise<void> {
  const pointsByKey = new Map(
    corrections.map(({addressKey, point}) => [addressKey, point]),
  );
  for (const shipment of await listCorrectedShipments(scope)) {
    const addressKey = createCorrectionKey(shipment);
    const point = pointsByKey.get(addressKey);
    const pinKey = createPinKey(shipment, scope.company.country);
    if (point && isPinShareable(pinKey)) {
      // The recipients of a street without numbers overwrote each other's correction, but their shipments kept it.
      const recipientPoint = pinKey.recipientKey
        ? getCoordinates(shipment)
        : null;
      await deleteLegacyCorrection(scope, addressKey);
      await saveLocationCorrection(scope, shipment, recipientPoint ?? point);
    }
  }
  await updateLegacyCorrectionTerms(scope);
}

/**
 * Version 1.0.0 stored a correction under a key from which no building can be parsed, so this takes the address from
 * the corrected shipment. A correction whose shipment has since changed its address keeps matching by the old key.
 */
export function upgradeLocationCorrections(pool: pg.Pool): Promise<void> {
  return runTransaction(
    pool,
    async db => {
      const correctionsByCompany = groupBy(
        await listLegacyCorrections(db),
        correction => correction.companyId,
      );
      for (const [companyId, corrections] of correctionsByCompany) {
        const company = await getCompany({db, companyId}, new Date());
        await upgradeCompanyCorrections({db, companyId, company}, corrections);
      }
    },
    'location-corrections',
  );
}
