import {z} from 'zod';
import {idSchema} from '../common/schemas.ts';
import {DomainError} from '../errors/DomainError.ts';
import {collectAmountInputSchema} from './collectAmount.ts';
import {
  shipmentFields,
  type Box,
  type Shipment,
  type ShipmentState,
  type ShipmentWithBoxes,
} from './shipment.ts';

export const editableShipmentSchema = z
  .object({...shipmentFields, clientId: idSchema})
  .pick({
    clientId: true,
    type: true,
    trackingCode: true,
    recipientName: true,
    phone: true,
    addressText: true,
    postalCode: true,
    zoneId: true,
    notes: true,
    instructionId: true,
    serviceDate: true,
    windowStart: true,
    windowEnd: true,
    boxCount: true,
    weightLb: true,
    volumeFt3: true,
  })
  .extend({collectAmount: collectAmountInputSchema});

export type ShipmentChanges = Partial<z.output<typeof editableShipmentSchema>>;
export type EditableShipmentField = keyof ShipmentChanges;

type EditableShipment = Pick<
  ShipmentWithBoxes,
  'id' | 'type' | 'state' | 'boxes'
> & {
  events: {type: string}[];
  isSettled: boolean;
};

/** Returns true until the shipment is delivered, collected or canceled. */
export function isAwaitingVisit({
  type,
  state,
}: Pick<Shipment, 'type' | 'state'>): boolean {
  const finishedStates: ShipmentState[] =
    type === 'pickup'
      ? ['picked', 'received', 'canceled']
      : ['delivered', 'canceled'];
  return !finishedStates.includes(state);
}

/** Returns true once the shipment is delivered or collected. */
export function isShipmentCompleted(
  shipment: Pick<Shipment, 'type' | 'state'>,
): boolean {
  return !isAwaitingVisit(shipment) && shipment.state !== 'canceled';
}

export function isShipmentUnrouted({
  type,
  state,
}: Pick<Shipment, 'type' | 'state'>): boolean {
  return (
    state === 'manifested' || (state === 'received' && type === 'delivery')
  );
}

export function wasEverDispatched(events: {type: string}[]): boolean {
  return events.some(event => event.type === 'out');
}

export function canEditShipmentField(
  shipment: EditableShipment,
  field: EditableShipmentField,
): boolean {
  switch (field) {
    case 'clientId':
      return !shipment.isSettled;
    case 'type':
      // A past stop can still get a late proof, which must fit the type.
      return (
        shipment.state === 'manifested' &&
        !wasEverDispatched(shipment.events) &&
        shipment.boxes.every(box => box.state === 'expected')
      );
    case 'trackingCode':
      return isShipmentUnrouted(shipment) || shipment.state === 'canceled';
    case 'weightLb':
    case 'volumeFt3':
      return true;
    case 'boxCount':
      return isShipmentUnrouted(shipment) || isShipmentCompleted(shipment);
    default:
      return isAwaitingVisit(shipment);
  }
}

export function listChangedFields(
  shipment: Shipment,
  changes: ShipmentChanges,
): EditableShipmentField[] {
  return editableShipmentSchema
    .keyof()
    .options.filter(
      field =>
        changes[field] !== undefined && changes[field] !== shipment[field],
    );
}

export function assertFieldsAreEditable(
  shipment: EditableShipment,
  changedFields: EditableShipmentField[],
): void {
  const fields = changedFields.filter(
    field => !canEditShipmentField(shipment, field),
  );
  if (fields.length > 0) {
    throw new DomainError(
      'shipment_field_locked',
      `Cannot edit fields=[${fields.join(', ')}] of shipment ${shipment.id}: state=${shipment.state}, isSettled=${shipment.isSettled}`,
      {fields},
    );
  }
}

/** Returns the state of an unrouted shipment that has `boxes`. */
export function getStateFromBoxes(boxes: Box[]): ShipmentState {
  return boxes.some(box => box.state === 'expected')
    ? 'manifested'
    : 'received';
}
