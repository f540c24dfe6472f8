import {
  findLabelOwner,
  type ForeignLabel,
  type NewProof,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {listCodeOwners} from '../../shipments/scans/scanQueries.ts';
import {findCurrentRoute} from '../routes/stops/stopQueries.ts';

/** Returns the scanned codes of a pickup that are the labels of other shipments. */
export async function listForeignLabels(
  scope: CompanyScope,
  pickup: ShipmentWithBoxes,
  {kind, pickedBoxes}: Pick<NewProof, 'kind' | 'pickedBoxes'>,
): Promise<ForeignLabel[]> {
  if (kind !== 'picked' || !pickedBoxes) {
    return [];
  }
  const codes = pickedBoxes.flatMap(({code}) => code ?? []);
  const candidates = await listCodeOwners(scope, codes);
  const labels: ForeignLabel[] = [];
  for (const code of codes) {
    const owner = findLabelOwner(code, [pickup], candidates);
    if (owner) {
      const route = await findCurrentRoute(scope, owner.id);
      labels.push({
        code,
        trackingCode: owner.trackingCode,
        stop: route ? {seq: route.seq, routeNumber: route.number} : null,
      });
    }
  }
  return labels;
}
