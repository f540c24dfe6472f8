import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {
  groupBy,
  type SettingEffect,
  type Zone,
  type ZoneProposal,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {findZoneId} from '../../settings/zones/findZoneId.ts';
import {
  getZone,
  listActiveZonesByAge,
} from '../../settings/zones/zoneQueries.ts';
import {listZoneMoves, type ZoneMove} from '../../shipments/rezoneShipments.ts';
import {
  listRezonableShipments,
  type RezonableShipment,
} from '../../shipments/shipmentZoneQueries.ts';

const BLANK_ZONE = {
  name: '',
  postalCodes: [],
  polygon: null,
  defaultDriverId: null,
  active: true,
};

function hasSameCoverage(first: Zone, second: Zone): boolean {
  return (
    first.active === second.active &&
    isDeepStrictEqual(first.postalCodes, second.postalCodes) &&
    isDeepStrictEqual(first.polygon, second.polygon)
  );
}

function canEnterOrLeave(shipment: RezonableShipment, zone: Zone): boolean {
  const {zoneId, chosenZoneId, fileZoneId} = shipment;
  return (
    [zoneId, chosenZoneId, fileZoneId].includes(zone.id) ||
    findZoneId([zone], shipment) !== null
  );
}

/** Returns the moves that saving `zone` causes. `oldZone` is undefined for a new zone. */
export async function planZoneMoves(
  scope: CompanyScope,
  zone: Zone,
  oldZone: Zone | undefined,
): Promise<ZoneMove[]> {
  if (oldZone && hasSameCoverage(zone, oldZone)) {
    return [];
  }
  const shipments = (await listRezonableShipments(scope)).filter(shipment =>
    canEnterOrLeave(shipment, zone),
  );
  if (shipments.length === 0) {
    return [];
  }

  const storedZones = await listActiveZonesByAge(scope, zone.id);
  const zones = oldZone
    ? storedZones.map(other => (other.id === zone.id ? zone : other))
    : [...storedZones, zone];
  return listZoneMoves(
    zones.filter(({active}) => active),
    shipments,
  );
}

export async function previewZoneChange(
  scope: CompanyScope,
  {id, ...changes}: ZoneProposal,
): Promise<SettingEffect[]> {
  const oldZone = id ? await getZone(scope, id) : undefined;
  const zone = {...(oldZone ?? {...BLANK_ZONE, id: randomUUID()}), ...changes};
  const movesByType = groupBy(
    await planZoneMoves(scope, zone, oldZone),
    move => (move.zone ? 'zone_changed' : 'zone_removed'),
  );
  return [...movesByType].map(([type, moves]) => ({
    type,
    shipmentCount: moves.length,
  }));
}
