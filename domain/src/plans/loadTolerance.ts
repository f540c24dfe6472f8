import type {UnitSystem} from '../common/units.ts';

/**
 * The most by which one stored weight or volume can differ from what the user typed: kilograms and cubic meters are
 * rounded when they are converted, and any sum has a floating-point error. Without it, 10 × 10 kg could exceed 100 kg.
 */
const LOAD_TOLERANCES: Record<UnitSystem, number> = {
  imperial: 1e-6,
  metric: 0.0005,
};

export function getLowestLoad(
  storedValue: number,
  unitSystem: UnitSystem,
): number {
  return Math.max(0, storedValue - LOAD_TOLERANCES[unitSystem]);
}

export function getHighestLimit(
  storedLimit: number | null,
  unitSystem: UnitSystem,
): number {
  return (storedLimit ?? Infinity) + LOAD_TOLERANCES[unitSystem];
}
