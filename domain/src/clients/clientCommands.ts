import {
  assertShipmentIsVisible,
  getScopedClientId,
  type AccessScope,
} from '../accounts/accessScope.ts';
import {DomainError} from '../errors/DomainError.ts';
import type {Shipment} from '../shipments/shipment.ts';
import type {Cancellation} from '../shipments/shipmentCancellation.ts';
import {
  isShipmentUnrouted,
  listChangedFields,
  type ShipmentChanges,
} from '../shipments/shipmentEditing.ts';
import {createShipmentStateError} from '../shipments/shipmentTransitions.ts';

// What a client's API key may write. These rules add to those that apply to the office.

export interface ClientShipment extends Shipment {
  /** A past stop can have billed work, or still get a proof. */
  wasDispatched: boolean;
}

function rejectField(field: string): never {
  throw new DomainError('forbidden', `An API key cannot choose ${field}`, {
    fields: [field],
  });
}

/** Returns the client of a new shipment: the one that the office names, or a key's own. A key names no zone. */
export function getNewShipmentClientId(
  accessScope: AccessScope,
  {clientId, zoneId}: {clientId?: string; zoneId: string | null},
): string {
  const ownClientId = getScopedClientId(accessScope);
  if (ownClientId === null) {
    if (clientId === undefined) {
      throw new DomainError('invalid_request', 'clientId is required', {
        fields: ['clientId'],
      });
    }
    return clientId;
  }
  if (clientId !== undefined && clientId !== ownClientId) {
    throw new DomainError(
      'not_found',
      `The API key does not belong to clientId=${clientId}`,
      {fields: ['clientId']},
    );
  }
  if (zoneId !== null) {
    rejectField('zoneId');
  }
  return ownClientId;
}

function assertShipmentIsOwnAndUnrouted(
  accessScope: AccessScope,
  shipment: ClientShipment,
): void {
  assertShipmentIsVisible(accessScope, shipment);
  const {wasDispatched, remainderOf} = shipment;
  if (!isShipmentUnrouted(shipment) || wasDispatched || remainderOf) {
    throw createShipmentStateError(
      shipment,
      'An API key cannot change a shipment that has been routed or has ended',
    );
  }
}

export function assertClientCanEdit(
  accessScope: AccessScope,
  shipment: ClientShipment,
  changes: ShipmentChanges,
): void {
  assertShipmentIsOwnAndUnrouted(accessScope, shipment);
  const officeField = listChangedFields(shipment, changes).find(
    field => field === 'clientId' || field === 'zoneId',
  );
  if (officeField) {
    rejectField(officeField);
  }
}

/** The other reasons state where the boxes are, which only the courier knows. */
export function assertClientCanCancel(
  accessScope: AccessScope,
  shipment: ClientShipment,
  {reason}: Cancellation,
): void {
  assertShipmentIsOwnAndUnrouted(accessScope, shipment);
  if (reason !== 'withdrawn') {
    throw new DomainError(
      'forbidden',
      'An API key cancels only with reason=withdrawn',
      {fields: ['reason']},
    );
  }
}
