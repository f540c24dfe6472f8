import {assertUserCanDrive, type Zone} from '@tramo/domain';
import type {CommandContext} from '../context.ts';
import {assertNameIsUnique} from '../settings/assertNameIsUnique.ts';
import {getUser} from '../users/userQueries.ts';
import {rezoneShipments} from './rezoneShipments.ts';
import {upsertZone} from './zoneQueries.ts';

export async function saveZone(
  context: CommandContext,
  zone: Zone,
): Promise<Zone> {
  if (zone.defaultDriverId) {
    assertUserCanDrive(await getUser(context, zone.defaultDriverId));
  }
  await assertNameIsUnique(context, 'zones', zone.id, zone.name);

  const savedZone = await upsertZone(context, zone);
  await rezoneShipments(context);
  context.publishChange({type: 'settings_changed'});
  return savedZone;
}
