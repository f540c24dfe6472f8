import {createRecord, groupBy, sumBy} from '../../common/collections.ts';
import type {WorkEntry} from '../workEntry.ts';

const WORK_CARGO_FIELDS = [
  'packageCount',
  'boxCount',
  'weightLb',
  'weightKg',
  'volumeFt3',
  'volumeM3',
] as const;
export type WorkCargo = Record<(typeof WORK_CARGO_FIELDS)[number], number>;

/** What pricing reads of a stored `WorkEntry`. */
export interface LedgerEntry
  extends
    WorkCargo,
    Pick<
      WorkEntry,
      | 'stopCount'
      | 'outcome'
      | 'zoneId'
      | 'routeId'
      | 'addressKey'
      | 'isFirstAttempt'
      | 'isOnTime'
      | 'reversedNumber'
    > {
  /** The id of the proof, or of the handover's item. */
  sourceId: string;
  clientId: string | null;
  driverId: string | null;
  chargeAmount: number;
  /** The number of the closed settlement that holds the entry. */
  settlementNumber: string | null;
}

/** A whole shipment that an entry adds, or takes back when `sign` is -1. `cargo` is never negative. */
export interface Work {
  entry: LedgerEntry;
  sign: number;
  cargo: WorkCargo;
  /** False for a correction of work that was voided later, which counts as a part of the reversal. */
  isCorrection: boolean;
}

export function isEntrySettled(entry: LedgerEntry): boolean {
  return entry.settlementNumber !== null;
}

/** Returns the number of the settlement whose prices apply, or null for today's prices. */
export function getPriceNumber(entry: LedgerEntry): string | null {
  return entry.reversedNumber ?? entry.settlementNumber;
}

/** Rounds the sum to the four decimals of a stored quantity, which removes the floating-point error. */
export function sumEntryField(
  entries: LedgerEntry[],
  field: keyof WorkCargo | 'stopCount' | 'chargeAmount',
): number {
  return sumBy(entries, entry => Math.round(entry[field] * 10_000)) / 10_000;
}

export function hasNetQuantity(entries: LedgerEntry[]): boolean {
  return (
    ['stopCount', 'boxCount', 'weightLb', 'volumeFt3', 'chargeAmount'] as const
  ).some(field => sumEntryField(entries, field) !== 0);
}

function sumCargo(entries: LedgerEntry[]): WorkCargo {
  return createRecord(WORK_CARGO_FIELDS, field =>
    Math.abs(sumEntryField(entries, field)),
  );
}

/**
 * Returns the work of one party's entries, which are oldest first. A weight band or a minimum cannot price a
 * difference, so a correction takes the shipment back as it was, and adds it as it is.
 */
export function listWork(entries: LedgerEntry[]): Work[] {
  const shipmentEntries = entries.filter(entry => entry.chargeAmount === 0);
  const work: Work[] = [];
  for (const history of groupBy(
    shipmentEntries,
    entry => entry.sourceId,
  ).values()) {
    for (const [index, entry] of history.entries()) {
      if (entry.stopCount === 0) {
        const isCorrection = sumEntryField(history, 'stopCount') > 0;
        const oldCargo = sumCargo(history.slice(0, index));
        const newCargo = sumCargo(history.slice(0, index + 1));
        work.push(
          {entry, sign: -1, cargo: oldCargo, isCorrection},
          {entry, sign: 1, cargo: newCargo, isCorrection},
        );
      } else {
        const cargo = entry.stopCount > 0 ? entry : sumCargo([entry]);
        work.push({entry, sign: entry.stopCount, cargo, isCorrection: false});
      }
    }
  }
  return work;
}
