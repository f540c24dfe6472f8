import type {Period} from './period.ts';
import type {Price, Rate} from './rate.ts';
import type {WorkKind} from './settlement.ts';
import type {WorkEntry, WorkQuantities} from './workEntry.ts';

/** The sum of a party's entries for one route, one `reversedNumber` and one `WorkKind`. */
export interface RouteWork
  extends
    WorkQuantities,
    Pick<WorkEntry, 'date' | 'routeId' | 'reversedNumber'> {
  /** The address and `stopCount` of each entry. May be empty when no `address` rate can apply. */
  addresses: Pick<WorkEntry, 'addressKey' | 'stopCount'>[];
}

export interface UnsettledWork extends RouteWork {
  /** True when a closed period covers `date`. */
  isLate: boolean;
}

export interface SettledWork extends RouteWork {
  settlementNumber: string;
}

/** Everything that the amounts of one draft depend on. */
export interface Ledger {
  rates: Rate[];
  /** The unsettled work that the draft takes. */
  work: RouteWork[];
  /** The settled work of the dates that have late work, in order of closing. */
  settledWork: SettledWork[];
  /** The rates that each settlement of `settledWork` was closed with. */
  ratesByNumber: Map<string, Price[]>;
}

/** A draft takes the work of its period, and the late work of the closed periods before it. */
export function isWorkInDraft(
  {date, isLate}: UnsettledWork,
  {periodFrom, periodTo}: Period,
): boolean {
  return date < periodFrom ? isLate : date <= periodTo;
}

/** Returns the dates of the work before a draft that no settlement takes unless its period covers them. */
export function getEarlierWorkPeriod(
  work: UnsettledWork[],
  {periodFrom}: Period,
): Period | null {
  const dates = work
    .filter(({date, isLate}) => date < periodFrom && !isLate)
    .map(({date}) => date)
    .sort();
  const [firstDate, lastDate] = [dates.at(0), dates.at(-1)];
  return firstDate && lastDate
    ? {periodFrom: firstDate, periodTo: lastDate}
    : null;
}

export function getWorkKind(
  {date, reversedNumber, stopCount}: RouteWork,
  periodFrom: string,
): WorkKind {
  if (reversedNumber) {
    return stopCount === 0 ? 'correction' : 'reversal';
  }
  return date < periodFrom ? 'prior' : 'period';
}
