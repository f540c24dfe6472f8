import {keepPreviousData, type UseQueryResult} from '@tanstack/react-query';
import {
  applyDefaultHours,
  driverLimitsSchema,
  routePlanEndpoints,
  type AppliedLimits,
  type DriverLimits,
  type DriverOption,
  type PlanOptions,
} from '@tramo/domain';
import {useState} from 'react';
import {useApiQuery} from '@/shared/api/queryHooks';
import {useCompany} from '@/shared/services/SessionContext';

export interface DriverChoice {
  driver: DriverOption;
  isChecked: boolean;
  /** The driver's own, unless `hasEditedLimits`. */
  limits: DriverLimits;
  hasEditedLimits: boolean;
  appliedLimits: AppliedLimits;
  isShiftOver: boolean;
}

export interface DriverChoices {
  query: UseQueryResult<PlanOptions>;
  choices: DriverChoice[];
  checkedChoices: DriverChoice[];
  toggleDriver: (choice: DriverChoice) => void;
  setLimits: (driverId: string, limits: DriverLimits) => void;
}

/** The drivers of the last working day start checked, or all of them when there was none. */
export function useDriverChoices(date: string): DriverChoices {
  const company = useCompany();
  const query = useApiQuery(
    routePlanEndpoints.getOptions,
    {query: {date}},
    {placeholderData: keepPreviousData},
  );
  const [checksById, setChecksById] = useState<Record<string, boolean>>({});
  const [limitsById, setLimitsById] = useState<Record<string, DriverLimits>>(
    {},
  );
  const {drivers = [], earliestStart = '00:00'} = query.data ?? {};
  const isFirstDay = !drivers.some(driver => driver.hasWorkedRecently);

  const choices = drivers.map((driver): DriverChoice => {
    const limits = limitsById[driver.id] ?? driverLimitsSchema.parse(driver);
    const appliedLimits = applyDefaultHours(limits, company, earliestStart);
    const isShiftOver = appliedLimits.shiftEnd <= earliestStart;
    return {
      driver,
      isChecked:
        checksById[driver.id] ??
        (!isShiftOver && (isFirstDay || driver.hasWorkedRecently)),
      limits,
      hasEditedLimits: driver.id in limitsById,
      appliedLimits,
      isShiftOver,
    };
  });

  return {
    query,
    choices,
    checkedChoices: choices.filter(choice => choice.isChecked),
    toggleDriver: ({driver, isChecked}) =>
      setChecksById({...checksById, [driver.id]: !isChecked}),
    setLimits(driverId, limits) {
      setLimitsById({...limitsById, [driverId]: limits});
      setChecksById({...checksById, [driverId]: true});
    },
  };
}
