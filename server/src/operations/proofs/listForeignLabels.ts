import {
  findLabelOwner,
  type ForeignLabel,
  type PickedBox,
  type ShipmentWithBoxes,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {listCodeOwners} from '../../shipments/scans/scanQueries.ts';
import {findCurrentRoute} from '../routes/stops/stopQueries.ts';

/** Returns the scanned codes of a pickup that are the labels of other shipments. */
export async function listForeignLabels(
  scope: CompanyScope,
  pickup: ShipmentWithBoxes,
  pickedBoxes: PickedBox[],
): Promise<ForeignLabel[]> {
  const codes = pickedBoxes.flatMap(({code}) => code ?? []);
  if (codes.length === 0) {
    return [];
  }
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
