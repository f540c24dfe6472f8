import {
  getElement,
  groupBy,
  missingBoxSchema,
  sumBy,
  type ManifestSummary,
  type MissingBox,
  type ReceivingProgress,
  type ReceivingSummary,
} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {listAllBoxesToReturn} from '../routes/heldBoxQueries.ts';
import {
  listExpectedBoxes,
  listExtraBoxes,
  listManifestCounts,
  type ExtraBox,
} from './manifestQueries.ts';

export async function getReceivingProgress(
  context: RequestContext,
): Promise<ReceivingProgress> {
  const manifests = await listManifestCounts(context, {
    includeShortages: false,
    maxShipmentIdCount: 0,
  });
  return {
    receivedBoxCount: sumBy(manifests, manifest => manifest.receivedBoxCount),
    totalBoxCount: sumBy(manifests, manifest => manifest.expectedBoxCount),
  };
}

/** Parsing drops the columns that name the party. */
function listFirstBoxes(
  rows: MissingBox[],
  maxBoxCount?: number,
): MissingBox[] {
  return rows.slice(0, maxBoxCount).map(row => missingBoxSchema.parse(row));
}

async function summarizeManifests(
  context: RequestContext,
  maxBoxCount?: number,
): Promise<Pick<ReceivingSummary, 'manifests' | 'earlierShortages'>> {
  const rows = await listManifestCounts(context, {
    includeShortages: true,
    maxShipmentIdCount: maxBoxCount,
  });
  const boxesByShipmentId = groupBy(
    await listExpectedBoxes(
      context,
      rows.flatMap(row => row.incompleteShipmentIds),
    ),
    box => box.shipmentId,
  );
  const manifests: ManifestSummary[] = [];
  const earlierShortages: ManifestSummary[] = [];
  for (const {isOfToday, incompleteShipmentIds, ...counts} of rows) {
    const missingBoxes = incompleteShipmentIds
      .flatMap(id => boxesByShipmentId.get(id) ?? [])
      .slice(0, maxBoxCount);
    (isOfToday ? manifests : earlierShortages).push({...counts, missingBoxes});
  }
  return {manifests, earlierShortages};
}

function summarizeClients(
  allManifests: ManifestSummary[],
  allExtraBoxes: ExtraBox[],
  maxBoxCount?: number,
): ReceivingSummary['clients'] {
  const namesById = new Map(
    [...allManifests, ...allExtraBoxes].map(row => [
      row.clientId,
      row.clientName,
    ]),
  );
  return [...namesById]
    .map(([id, name]) => {
      const manifests = allManifests.filter(({clientId}) => clientId === id);
      const extraBoxes = allExtraBoxes.filter(({clientId}) => clientId === id);
      return {
        id,
        name,
        expectedBoxCount: sumBy(manifests, row => row.expectedBoxCount),
        receivedBoxCount: sumBy(manifests, row => row.receivedBoxCount),
        missingBoxCount: sumBy(manifests, row => row.missingBoxCount),
        missingBoxes: manifests
          .flatMap(row => row.missingBoxes)
          .slice(0, maxBoxCount),
        extraBoxCount: extraBoxes.length,
        extraBoxes: listFirstBoxes(extraBoxes, maxBoxCount),
      };
    })
    .sort((first, second) => first.name.localeCompare(second.name));
}

async function summarizeDrivers(
  context: RequestContext,
  maxBoxCount?: number,
): Promise<ReceivingSummary['drivers']> {
  const rows = await listAllBoxesToReturn(context);
  return [...groupBy(rows, row => row.driverId)].map(([id, boxes]) => ({
    id,
    name: getElement(boxes, 0).driverName,
    returnBoxCount: boxes.filter(box => box.type === 'delivery').length,
    pickupBoxCount: boxes.filter(box => box.type === 'pickup').length,
    missingBoxCount: boxes.length,
    missingBoxes: listFirstBoxes(boxes, maxBoxCount),
  }));
}

/** `maxBoxCount` limits each list of boxes. */
export async function getReceivingSummary(
  context: RequestContext,
  maxBoxCount?: number,
): Promise<ReceivingSummary> {
  const [{manifests, earlierShortages}, extraBoxes, drivers] =
    await Promise.all([
      summarizeManifests(context, maxBoxCount),
      listExtraBoxes(context),
      summarizeDrivers(context, maxBoxCount),
    ]);
  const clients = summarizeClients(manifests, extraBoxes, maxBoxCount);
  return {manifests, earlierShortages, clients, drivers};
}
