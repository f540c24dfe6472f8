import {z} from 'zod';
import {timeOfDaySchema} from '../common/schemas.ts';
import {DomainError} from '../errors/DomainError.ts';

const loadLimitSchema = z.number().min(0.001).max(1_000_000);

/** A null time is the company's default, and a null limit is no limit. */
export const driverLimitsSchema = z.object({
  shiftStart: timeOfDaySchema.nullable(),
  shiftEnd: timeOfDaySchema.nullable(),
  /** For the driver's open routes of one day together. */
  maxStopCount: z.int().min(1).max(10_000).nullable(),
  /** For one route, as is the volume. */
  maxWeightLb: loadLimitSchema.nullable(),
  maxVolumeFt3: loadLimitSchema.nullable(),
});
export type DriverLimits = z.output<typeof driverLimitsSchema>;

export const NO_DRIVER_LIMITS: DriverLimits = {
  shiftStart: null,
  shiftEnd: null,
  maxStopCount: null,
  maxWeightLb: null,
  maxVolumeFt3: null,
};

export function hasOwnLimits(limits: DriverLimits): boolean {
  return driverLimitsSchema
    .keyof()
    .options.some(field => limits[field] !== null);
}

type OptionalShift = Partial<Pick<DriverLimits, 'shiftStart' | 'shiftEnd'>>;

export function isShiftOrdered({shiftStart, shiftEnd}: OptionalShift): boolean {
  return !shiftStart || !shiftEnd || shiftStart < shiftEnd;
}

export function assertShiftIsOrdered(shift: OptionalShift): void {
  if (!isShiftOrdered(shift)) {
    throw new DomainError(
      'invalid_shift',
      `shiftEnd=${shift.shiftEnd} is not after shiftStart=${shift.shiftStart}`,
      {
        fields: ['shiftEnd'],
      },
    );
  }
}
