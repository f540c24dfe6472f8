import {randomUUID} from 'node:crypto';
import {
  assertBelowLimit,
  assertPostalEntriesCanMatch,
  settingPreviewEndpoints,
  zoneEndpoints,
} from '@tramo/domain';
import {isZoneRated} from '../../billing/rates/rateQueries.ts';
import type {CompanyScope} from '../../platform/context.ts';
import {
  handleCommand,
  handleEndpoint,
} from '../../platform/http/endpointHandler.ts';
import {removeRecord} from '../../settings/removeRecord.ts';
import {
  countZones,
  deleteZone,
  getZone,
  listZones,
} from '../../settings/zones/zoneQueries.ts';
import {previewZoneChange} from './planZoneMoves.ts';
import {saveZone} from './saveZone.ts';

/** A rate lists its zones in an array, which no foreign key guards. */
async function removeUnratedZone(
  scope: CompanyScope,
  zoneId: string,
): Promise<boolean> {
  return !(await isZoneRated(scope, zoneId)) && deleteZone(scope, zoneId);
}

export const zoneRouter = [
  handleEndpoint(zoneEndpoints.list, (context, {query}) =>
    listZones(context, query),
  ),

  handleEndpoint(zoneEndpoints.get, (context, {params}) =>
    getZone(context, params.id),
  ),

  handleEndpoint(
    settingPreviewEndpoints.previewZone,
    async (context, {body}) => ({
      effects: await previewZoneChange(context, body),
    }),
  ),

  handleCommand(zoneEndpoints.create, async (context, {body}) => {
    assertBelowLimit('zones', await countZones(context));
    assertPostalEntriesCanMatch(body.postalCodes, context.company.country);
    return saveZone(context, {...body, id: randomUUID()});
  }),

  handleCommand(zoneEndpoints.update, async (context, {params, body}) => {
    assertPostalEntriesCanMatch(
      body.postalCodes ?? [],
      context.company.country,
    );
    const zone = await getZone(context, params.id);
    return saveZone(context, {...zone, ...body});
  }),

  handleCommand(zoneEndpoints.delete, async (context, {params}) => {
    const zone = await getZone(context, params.id);
    return removeRecord(context, 'zone', removeUnratedZone, zone, saveZone);
  }),
];
