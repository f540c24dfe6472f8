import {getAddressKey} from '../shipments/getAddressKey.ts';
import type {
  Ledger,
  RouteWork,
  SharedUnit,
  SharedUnitChanges,
} from './ledger.ts';

function listSharedUnits(work: RouteWork): SharedUnit[] {
  return [
    {unit: 'day', key: `day ${work.date}`, work},
    {unit: 'route', key: `route ${work.routeId}`, work},
    ...work.addresses.map((address): SharedUnit => ({
      unit: 'address',
      key: `address ${work.routeId} ${getAddressKey(address)}`,
      work,
    })),
  ];
}

function indexSharedUnits(work: RouteWork[]): Map<string, SharedUnit> {
  return new Map(work.flatMap(listSharedUnits).map(unit => [unit.key, unit]));
}

/** A shared unit is added by its first stop, and reversed when its last stop is voided. */
export function diffSharedUnits({
  work,
  remainingWork,
  numbersByUnitKey,
}: Ledger): SharedUnitChanges {
  const newUnits = indexSharedUnits(work.filter(item => !item.reversedNumber));
  const voidedUnits = indexSharedUnits(
    work.filter(item => item.reversedNumber),
  );
  const remainingUnits = indexSharedUnits(remainingWork);
  return {
    addedUnits: [...newUnits.values()].filter(
      ({key}) => !numbersByUnitKey.has(key),
    ),
    reversedUnits: [...voidedUnits.values()].filter(
      ({key}) =>
        numbersByUnitKey.has(key) &&
        !newUnits.has(key) &&
        !remainingUnits.has(key),
    ),
  };
}
