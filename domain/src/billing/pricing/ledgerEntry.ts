import {createRecord, groupBy, sumBy} from '../../common/collections.ts';
import type {WorkEntry} from '../workEntry.ts';
import {parseQuantity, QUANTITY_ONE} from './fixedPoint.ts';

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
  /** True when this is the shipment as it stands. */
  isCurrentVersion: boolean;
  /** True when this is the shipment as the closed settlements left it. */
  isSettledVersion: boolean;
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
  return sumBy(entries, entry => parseQuantity(entry[field])) / QUANTITY_ONE;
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

/** Returns the last entry of a stop, unless the stop was voided. */
function findStandingEntry(history: LedgerEntry[]): LedgerEntry | undefined {
  return sumBy(history, entry => entry.stopCount) > 0
    ? history.at(-1)
    : undefined;
}

/** A weight band or a minimum cannot price a difference, so a correction takes the shipment back as it was, and adds it as it is. */
function listVersions(
  history: LedgerEntry[],
  entry: LedgerEntry,
): Pick<Work, 'sign' | 'cargo'>[] {
  if (entry.stopCount > 0) {
    return [{sign: 1, cargo: entry}];
  }
  if (entry.stopCount < 0) {
    return [{sign: -1, cargo: sumCargo([entry])}];
  }
  const earlierEntries = history.slice(0, history.indexOf(entry));
  return [
    {sign: -1, cargo: sumCargo(earlierEntries)},
    {sign: 1, cargo: sumCargo([...earlierEntries, entry])},
  ];
}

/** Returns the work of one party's entries, which are oldest first. */
export function listWork(entries: LedgerEntry[]): Work[] {
  const histories = groupBy(
    entries.filter(entry => entry.chargeAmount === 0),
    entry => entry.sourceId,
  );
  const work: Work[] = [];
  for (const history of histories.values()) {
    const currentEntry = findStandingEntry(history);
    const settledEntry = findStandingEntry(history.filter(isEntrySettled));
    for (const entry of history) {
      for (const {sign, cargo} of listVersions(history, entry)) {
        work.push({
          entry,
          sign,
          cargo,
          isCorrection: entry.stopCount === 0 && currentEntry !== undefined,
          isCurrentVersion: sign > 0 && entry === currentEntry,
          isSettledVersion: sign > 0 && entry === settledEntry,
        });
      }
    }
  }
  return work;
}
