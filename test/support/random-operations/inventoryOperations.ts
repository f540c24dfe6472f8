import {
  countEndpoints,
  failureReasonEndpoints,
  handoverEndpoints,
  holdEndpoints,
  RECIPIENT_TYPES,
} from '@tramo/domain';
import {
  FAILURE,
  getShipment,
  listInventory,
  listItems,
  listOpenShipments,
  uploadImage,
} from '../builders.ts';

async function handOverShipment({company, pickElement, sendCommand}) {
  const item = pickElement(await listInventory(company));
  if (!item) {
    return;
  }
  const {boxes} = await getShipment(company, item);
  await sendCommand(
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
}

async function voidHandover({company, pickElement, pickShipment, sendCommand}) {
  const shipment = await pickShipment();
  if (!shipment) {
    return;
  }
  const {items} = await company.admin.request(
    handoverEndpoints.listOfShipment,
    {params: shipment},
  );
  if (items.length > 0) {
    await sendCommand(handoverEndpoints.void, pickElement(items), {
      reason: 'Wrong parcel',
    });
  }
}

async function changeNextStep({company, pickElement, sendCommand}) {
  const reasons = await listItems(company, failureReasonEndpoints.list);
  await sendCommand(
    failureReasonEndpoints.update,
    reasons.find(({label}) => label === FAILURE.reason),
    {
      nextStep: pickElement(['hold', 'hold', 'retry']),
    },
  );
}

async function changeHold({company, pickElement, sendCommand}) {
  const shipment = pickElement(await listOpenShipments(company));
  if (shipment) {
    await sendCommand(pickElement(Object.values(holdEndpoints)), shipment);
  }
}

async function reportMissingBox({company, pickElement, sendCommand}) {
  const item = pickElement(await listInventory(company));
  if (item) {
    const {boxes} = await getShipment(company, item);
    await sendCommand(countEndpoints.reportMissingBox, pickElement(boxes));
  }
}

export const operations = [
  {runOperation: handOverShipment, weight: 1},
  {runOperation: voidHandover, weight: 1},
  {runOperation: changeNextStep, weight: 1},
  {runOperation: changeHold, weight: 1},
  {runOperation: reportMissingBox, weight: 1},
];
