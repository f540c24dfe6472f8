import type {Shipment} from '../shipments/shipment.ts';
import type {Rate} from './rate.ts';
import type {SettlementLine} from './settlement.ts';

/** The totals of a party's completed stops on one route. */
export interface RouteWork {
  date: string;
  routeId: string;
  stopCount: number;
  boxCount: number;
  weightLb: string;
  volumeFt3: string;
  /** May be left empty for new work of a party that has no `address` rate. */
  addresses: Pick<Shipment, 'addressText' | 'postalCode'>[];
  /** Set on voided work: the number of the settlement that holds it. */
  reversedNumber: string | null;
}

/** Everything that the amounts of one draft depend on. */
export interface Ledger {
  rates: Rate[];
  /** The unsettled work of the period, with the late and the voided work of closed periods before it. */
  work: RouteWork[];
  /** The settled work that is not voided, on the dates that have voided work. */
  remainingWork: RouteWork[];
  /** The number of the settlement that holds each settled day, route and address. */
  numbersByUnitKey: Map<string, string>;
  /** The lines of the closed settlements that a reversal takes its rates from. */
  linesByNumber: Map<string, SettlementLine[]>;
}

/** A day, a route or an address: a unit that several stops share, and that is charged once. */
export interface SharedUnit {
  unit: 'day' | 'route' | 'address';
  key: string;
  work: RouteWork;
}

export interface SharedUnitChanges {
  addedUnits: SharedUnit[];
  reversedUnits: SharedUnit[];
}
