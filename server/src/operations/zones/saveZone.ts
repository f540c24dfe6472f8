import {assertUserCanDrive, type Zone} from '@tramo/domain';
import {trackChanges} from '../../accounts/activity/trackChanges.ts';
import {getUser} from '../../accounts/users/userQueries.ts';
import type {CommandContext} from '../../platform/context.ts';
import {assertNameIsUnique} from '../../settings/recordNameQueries.ts';
import {findZone, upsertZone} from '../../settings/zones/zoneQueries.ts';
import {applyZoneMoves} from '../../shipments/rezoneShipments.ts';
import {planZoneMoves} from './planZoneMoves.ts';

export async function saveZone(
  context: CommandContext,
  zone: Zone,
): Promise<Zone> {
  if (zone.defaultDriverId) {
    assertUserCanDrive(await getUser(context, zone.defaultDriverId));
  }
  await assertNameIsUnique(context, 'zones', zone.id, zone.name);

  const moves = await planZoneMoves(
    context,
    zone,
    await findZone(context, zone.id),
  );
  const savedZone = await trackChanges(context, 'zone', [zone.id], () =>
    upsertZone(context, zone),
  );
  await applyZoneMoves(context, moves);
  context.publishChange({type: 'settings_changed'});
  return savedZone;
}
