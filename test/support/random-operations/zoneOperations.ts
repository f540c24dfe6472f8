import {zoneEndpoints} from '@tramo/domain';
import {listItems} from '../builders.ts';

async function changeZone({company, pickElement, sendCommand}) {
  const zone =
    pickElement(await listItems(company, zoneEndpoints.list)) ??
    (await sendCommand(
      zoneEndpoints.create,
      {},
      {name: 'Metro', postalCodes: ['00901']},
    ));
  await sendCommand(
    ...pickElement([
      [zoneEndpoints.update, zone, {active: !zone.active}],
      [zoneEndpoints.delete, zone],
    ]),
  );
}

export const operations = [{runOperation: changeZone, weight: 1}];
