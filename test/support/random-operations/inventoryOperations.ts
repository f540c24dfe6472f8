import {
  countEndpoints,
  handoverEndpoints,
  holdEndpoints,
  inventoryEndpoints,
  mediaEndpoints,
  RECIPIENT_TYPES,
} from '@tramo/domain';
import {
  countCode,
  createReceivedShipment,
  getShipment,
  listCountDifferences,
  listOpenShipments,
  uploadImage,
} from '../builders.ts';

async function pickStoredShipment({company, pickItem}) {
  const item = await pickItem(inventoryEndpoints.list);
  return item ? getShipment(company, item) : createReceivedShipment(company);
}

async function handOverShipment(scenario) {
  const {company, handovers, pickElement, sendCommand} = scenario;
  const {boxes} = await pickStoredShipment(scenario);
  const handover = await sendCommand(
    handoverEndpoints.create,
    {},
    {
      recipientType: pickElement(RECIPIENT_TYPES),
      boxIds: boxes
        .filter(({state}) => state === 'in_warehouse')
        .map(({id}) => id),
      receiverName: 'Hugo Holder',
      signatureUrl: await uploadImage(company.admin, 'signature.png'),
    },
  );
  if (handover) {
    handovers.push(handover);
  }
}

async function voidRandomHandover(scenario) {
  const handover = scenario.pickElement(scenario.handovers);
  await (handover
    ? scenario.sendCommand(handoverEndpoints.void, handover, {
        reason: 'Wrong parcel',
      })
    : handOverShipment(scenario));
}

async function changeHold(scenario) {
  const {company, pickElement, sendCommand} = scenario;
  const shipment =
    pickElement(await listOpenShipments(company)) ??
    (await pickStoredShipment(scenario));
  await sendCommand(
    shipment.hold ? holdEndpoints.release : holdEndpoints.holdForClient,
    shipment,
  );
}

async function reportMissingBox(scenario) {
  const {boxes} = await pickStoredShipment(scenario);
  await scenario.sendCommand(
    countEndpoints.reportMissingBox,
    scenario.pickElement(boxes),
  );
}

async function countBoxes({company, pickElement, pickShipment, sendCommand}) {
  await countCode(company, pickElement((await pickShipment()).boxes).barcode);
  await countCode(company, 'UNKNOWN-1');
  const [scan] = await listCountDifferences(company, 'unexpected');
  await sendCommand(
    ...pickElement([
      [countEndpoints.deleteScan, scan],
      [countEndpoints.finish],
    ]),
  );
}

export const operations = [
  {
    runOperation: handOverShipment,
    weight: 1,
    endpoints: [handoverEndpoints.create, mediaEndpoints.upload],
  },
  {
    runOperation: voidRandomHandover,
    weight: 1,
    endpoints: [handoverEndpoints.void],
  },
  {
    runOperation: changeHold,
    weight: 1,
    endpoints: [holdEndpoints.holdForClient, holdEndpoints.release],
  },
  {
    runOperation: reportMissingBox,
    weight: 1,
    endpoints: [countEndpoints.reportMissingBox],
  },
  {
    runOperation: countBoxes,
    weight: 1,
    endpoints: [
      countEndpoints.countBox,
      countEndpoints.deleteScan,
      countEndpoints.finish,
    ],
  },
];
