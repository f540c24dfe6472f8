import {assertUserCanDrive, type Zone} from '@tramo/domain';
import {trackChanges} from '../../accounts/activity/trackChanges.ts';
import {getUser} from '../../accounts/users/userQueries.ts';
import type {CommandContext} from '../../platform/context.ts';
import {assertNameIsUnique} from '../../settings/recordNameQueries.ts';
import {upsertZone} from '../../settings/zones/zoneQueries.ts';
import {rezoneShipments} from '../../shipments/rezoneShipments.ts';

export async function saveZone(
  context: CommandContext,
  zone: Zone,
): Promise<Zone> {
  if (zone.defaultDriverId) {
    assertUserCanDrive(await getUser(context, zone.defaultDriverId));
  }
  await assertNameIsUnique(context, 'zones', zone.id, zone.name);

  const savedZone = await trackChanges(context, 'zone', [zone.id], () =>
    upsertZone(context, zone),
  );
  await rezoneShipments(context);
  context.publishChange({type: 'settings_changed'});
  return savedZone;
}
