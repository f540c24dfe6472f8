import {groupBy, sumBy} from '../common/collections.ts';
import type {Ledger, RouteWork, SettledWork} from './ledger.ts';

/** Stops of a day, a route or an address: a unit that several stops share, and that is charged once. */
export interface SharedUnit {
  unit: 'day' | 'route' | 'address';
  key: string;
  stopCount: number;
  work: RouteWork;
}

interface SettledUnit extends SharedUnit {
  /** The settlement that charged the unit. */
  settlementNumber: string;
}

/** Work at the counter is on no route, so its addresses are shared within the day. */
function listSharedUnits(work: RouteWork): SharedUnit[] {
  const {date, routeId, stopCount} = work;
  const units: SharedUnit[] = [
    {unit: 'day', key: `day ${date}`, stopCount, work},
    {unit: 'route', key: `route ${routeId}`, stopCount, work},
    ...work.addresses.map((address): SharedUnit => ({
      unit: 'address',
      key: `address ${routeId ?? date} ${address.addressKey}`,
      stopCount: address.stopCount,
      work,
    })),
  ];
  return units.filter(({unit}) => unit !== 'route' || routeId !== null);
}

/** Returns each unit once, with its net stop count and with work of the same sign. */
function sumSharedUnits(work: RouteWork[]): SharedUnit[] {
  const unitsByKey = groupBy(work.flatMap(listSharedUnits), unit => unit.key);
  return [...unitsByKey.values()].flatMap(units => {
    const stopCount = sumBy(units, unit => unit.stopCount);
    const isReversal = stopCount < 0;
    const unit = units.find(
      other =>
        other.stopCount !== 0 &&
        Boolean(other.work.reversedNumber) === isReversal,
    );
    return unit && stopCount !== 0 ? {...unit, stopCount} : [];
  });
}

/** Returns the units that are charged after all of `settledWork`, by key. */
function indexSettledUnits(
  settledWork: SettledWork[],
): Map<string, SettledUnit> {
  const unitsByKey = new Map<string, SettledUnit>();
  const workByNumber = groupBy(settledWork, work => work.settlementNumber);
  for (const [settlementNumber, work] of workByNumber) {
    for (const unit of sumSharedUnits(work)) {
      const chargedUnit = unitsByKey.get(unit.key);
      const stopCount = (chargedUnit?.stopCount ?? 0) + unit.stopCount;
      if (stopCount === 0) {
        unitsByKey.delete(unit.key);
      } else {
        unitsByKey.set(unit.key, {
          ...unit,
          settlementNumber,
          ...chargedUnit,
          stopCount,
        });
      }
    }
  }
  return unitsByKey;
}

/** A shared unit is added by its first stop, and reversed with its last. */
export function diffSharedUnits({work, settledWork}: Ledger): {
  addedUnits: SharedUnit[];
  reversedUnits: SettledUnit[];
} {
  const settledUnitsByKey = indexSettledUnits(settledWork);
  const units = sumSharedUnits(work);
  return {
    addedUnits: units.filter(({key}) => !settledUnitsByKey.has(key)),
    reversedUnits: units.flatMap(unit => {
      const settledUnit = settledUnitsByKey.get(unit.key);
      return settledUnit?.stopCount === -unit.stopCount
        ? {...settledUnit, ...unit}
        : [];
    }),
  };
}
