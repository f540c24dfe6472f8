import {getPartSizes, type BoardZone} from '@tramo/domain';

export interface Proposal {
  key: string;
  zone: BoardZone;
  partIndex: number;
  partCount: number;
  stopCount: number;
  /** Null leaves the shipments on the board. */
  driverId: string | null;
}

/** The drivers that the user picked, by proposal key. */
export type DriverChoices = Record<string, Pick<Proposal, 'driverId'>>;

/** Proposes one route per zone, or one per part of a zone that exceeds a route. */
export function buildProposals(
  zones: BoardZone[],
  driverChoices: DriverChoices,
): Proposal[] {
  return zones.flatMap(zone =>
    getPartSizes(zone.shipmentCount).map((stopCount, partIndex, partSizes) => {
      const key = `${zone.zoneId}/${partIndex}`;
      return {
        key,
        zone,
        partIndex,
        partCount: partSizes.length,
        stopCount,
        driverId: zone.defaultDriverId,
        ...driverChoices[key],
      };
    }),
  );
}
