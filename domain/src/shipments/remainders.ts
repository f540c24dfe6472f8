import Big from 'big.js';
import {STORED_DECIMAL_COUNT} from '../common/units.ts';
import {appendCodeSuffix} from './barcodes.ts';
import {moveBoxToVehicle} from './boxCustody.ts';
import type {Box, BoxHolder, Shipment} from './shipment.ts';
import {AUTOMATIC_EVENT_TYPES, type ShipmentEvent} from './shipmentEvent.ts';

/** The events that its proof gives a remainder. */
const SPLIT_EVENT_TYPES: ShipmentEvent['type'][] = ['returned', 'held'];

type Cargo = Pick<Shipment, 'boxCount' | 'weightLb' | 'volumeFt3'>;

/** Returns the part of a shipment's weight or volume that `partCount` of its `boxCount` boxes stand for. */
export function prorateMeasure(
  value: number,
  partCount: number,
  boxCount: number,
): number {
  return new Big(value)
    .times(partCount)
    .div(boxCount)
    .round(STORED_DECIMAL_COUNT)
    .toNumber();
}

/** The two parts add up to `cargo` exactly. */
export function splitCargo(
  {boxCount, weightLb, volumeFt3}: Cargo,
  deliveredBoxCount: number,
): {deliveredCargo: Cargo; remainingCargo: Cargo} {
  const deliveredCargo = {
    boxCount: deliveredBoxCount,
    weightLb: prorateMeasure(weightLb, deliveredBoxCount, boxCount),
    volumeFt3: prorateMeasure(volumeFt3, deliveredBoxCount, boxCount),
  };
  return {
    deliveredCargo,
    remainingCargo: {
      boxCount: boxCount - deliveredBoxCount,
      weightLb: new Big(weightLb).minus(deliveredCargo.weightLb).toNumber(),
      volumeFt3: new Big(volumeFt3).minus(deliveredCargo.volumeFt3).toNumber(),
    },
  };
}

export function addCargo(first: Cargo, second: Cargo): Cargo {
  return {
    boxCount: first.boxCount + second.boxCount,
    weightLb: new Big(first.weightLb).plus(second.weightLb).toNumber(),
    volumeFt3: new Big(first.volumeFt3).plus(second.volumeFt3).toNumber(),
  };
}

/** Returns `CODE-R` for `ordinal` 1, then `CODE-R2`, `CODE-R3`, ... */
export function getRemainderTrackingCode(
  trackingCode: string,
  ordinal: number,
): string {
  return appendCodeSuffix(trackingCode, ordinal === 1 ? '-R' : `-R${ordinal}`);
}

/** An undelivered box is with the proof's driver, unless the warehouse has scanned it since the stop departed. */
export function locateUndeliveredBox(
  box: Box,
  dispatchedAt: string,
  holder: BoxHolder,
): Box {
  const isReloaded =
    box.state === 'on_vehicle' &&
    box.receivedAt !== null &&
    Date.parse(box.receivedAt) > Date.parse(dispatchedAt);
  return isReloaded || box.state === 'in_warehouse' || box.state === 'missing'
    ? box
    : moveBoxToVehicle(box, holder);
}

/** A remainder that a user has scanned, edited or decided on stays a shipment of its own when its proof is voided. */
export function isRemainderHandled(
  events: Pick<ShipmentEvent, 'type'>[],
): boolean {
  return events.some(
    ({type}) =>
      !AUTOMATIC_EVENT_TYPES.includes(type) &&
      !SPLIT_EVENT_TYPES.includes(type),
  );
}
