import {getElement, type DriverLimits} from '@tramo/domain';
import {NEIGHBORHOODS, type Neighborhood} from '../../sample/streetGrid.ts';
import type {LoginName} from '../../sample/testLogins.ts';

/** They take `NEIGHBORHOODS` in turn. The first one of each is its zone's default driver. */
export const DRIVERS = [
  'luis',
  'marisol',
  'javier',
  'nilda',
  'yadira',
  'carlos',
  'wilfredo',
  'angeles',
] as const satisfies LoginName[];
export type DriverName = (typeof DRIVERS)[number];

export const DRIVER_LIMITS: Record<string, Partial<DriverLimits>> = {
  luis: {maxWeightLb: 1200},
  marisol: {shiftEnd: '19:00', maxWeightLb: 2500, maxVolumeFt3: 320},
  javier: {maxWeightLb: 1500},
  nilda: {shiftStart: '08:00', shiftEnd: '19:00', maxWeightLb: 350},
};

export function getNeighborhood(driver: DriverName): Neighborhood {
  return getElement(
    NEIGHBORHOODS,
    DRIVERS.indexOf(driver) % NEIGHBORHOODS.length,
  );
}
