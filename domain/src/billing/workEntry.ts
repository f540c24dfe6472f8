import Big from 'big.js';
import {convertToUnit} from '../common/units.ts';
import type {Shipment} from '../shipments/shipment.ts';
import type {PartyType} from './party.ts';
import type {WorkOutcome} from './rateConditions.ts';

/** Each is signed. The decimals are strings, so that their sums are exact. */
export interface WorkQuantities {
  stopCount: number;
  /** Counts each shipment that a client sent once, so a remainder has none. */
  packageCount: number;
  boxCount: number;
  weightLb: string;
  volumeFt3: string;
  /** Converted per shipment, because a converted sum would add up the rounding of each stored value. */
  weightKg: string;
  volumeM3: string;
  /** The amount of a one-off charge, whose entry has no other quantity. */
  chargeAmount: string;
}

/** One row of the ledger: what a client is billed for, or a driver is paid for, because of a proof or a handover. */
export interface WorkEntry
  extends
    WorkQuantities,
    Pick<
      Shipment,
      'clientId' | 'zoneId' | 'trackingCode' | 'recipientName' | 'addressText'
    > {
  partyId: string;
  shipmentId: string;
  /** Work at the counter has `handoverItemId` in place of `proofId` and `routeId`. */
  proofId: string | null;
  routeId: string | null;
  handoverItemId: string | null;
  date: string;
  outcome: WorkOutcome;
  /** With `isOnTime`, what the reports count of a completed visit. Neither affects a price. */
  isFirstAttempt: boolean;
  isOnTime: boolean;
  /** Set on the entry of a one-off charge, which copies the other fields from the work that it goes with. */
  chargeId: string | null;
  addressKey: string;
  /** Set when the entry changes settled work: the number of that settlement, whose rates apply. */
  reversedNumber: string | null;
}

export const NO_WORK: WorkQuantities = {
  stopCount: 0,
  packageCount: 0,
  boxCount: 0,
  weightLb: '0',
  volumeFt3: '0',
  weightKg: '0',
  volumeM3: '0',
  chargeAmount: '0',
};

export function getWorkQuantities(
  shipment: Pick<
    Shipment,
    'remainderOf' | 'boxCount' | 'weightLb' | 'volumeFt3'
  >,
): WorkQuantities {
  return {
    stopCount: 1,
    packageCount: shipment.remainderOf ? 0 : 1,
    boxCount: shipment.boxCount,
    weightLb: String(shipment.weightLb),
    volumeFt3: String(shipment.volumeFt3),
    weightKg: String(convertToUnit(shipment.weightLb, 'kg')),
    volumeM3: String(convertToUnit(shipment.volumeFt3, 'm3')),
    chargeAmount: '0',
  };
}

/** Returns the quantities of the entry that takes `recorded` to `target`. */
export function subtractQuantities(
  target: WorkQuantities,
  recorded: WorkQuantities,
): WorkQuantities {
  return {
    stopCount: target.stopCount - recorded.stopCount,
    packageCount: target.packageCount - recorded.packageCount,
    boxCount: target.boxCount - recorded.boxCount,
    weightLb: new Big(target.weightLb).minus(recorded.weightLb).toFixed(),
    volumeFt3: new Big(target.volumeFt3).minus(recorded.volumeFt3).toFixed(),
    weightKg: new Big(target.weightKg).minus(recorded.weightKg).toFixed(),
    volumeM3: new Big(target.volumeM3).minus(recorded.volumeM3).toFixed(),
    chargeAmount: new Big(target.chargeAmount)
      .minus(recorded.chargeAmount)
      .toFixed(),
  };
}

export function hasQuantity({
  stopCount,
  boxCount,
  weightLb,
  volumeFt3,
  chargeAmount,
}: WorkQuantities): boolean {
  return [stopCount, boxCount, weightLb, volumeFt3, chargeAmount].some(
    quantity => Number(quantity) !== 0,
  );
}

export function getEntryPartyType({partyId, clientId}: WorkEntry): PartyType {
  return partyId === clientId ? 'client' : 'driver';
}
