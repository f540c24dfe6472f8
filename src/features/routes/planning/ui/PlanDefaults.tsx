import {applyDefaultHours, NO_DRIVER_LIMITS} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLimitsFormatter} from '@/entities/party/model/useLimitsFormatter';
import {describeTravelModel} from '@/entities/route/model/describeTravelModel';
import {useCompany} from '@/shared/services/SessionContext';
import {AppText} from '@/shared/ui/AppText';
import {Section} from '@/shared/ui/Section';
import type {DriverChoice} from '../model/useDriverChoices';

interface PlanDefaultsProps {
  choices: DriverChoice[];
  earliestStart: string;
}

/** Says what the plan assumes where nothing is set. */
export function PlanDefaults({
  choices,
  earliestStart,
}: PlanDefaultsProps): ReactElement {
  const {t} = useTranslation();
  const company = useCompany();
  const formatLimits = useLimitsFormatter();
  const noShiftCount = choices.filter(
    ({limits}) => !limits.shiftStart || !limits.shiftEnd,
  ).length;
  const noCapacityCount = choices.filter(
    ({limits}) => !limits.maxWeightLb && !limits.maxVolumeFt3,
  ).length;
  const hours = formatLimits(
    applyDefaultHours(NO_DRIVER_LIMITS, company, earliestStart),
  );
  const sentences = [
    noShiftCount > 0 &&
      t('planRoutes.defaultHours', {count: noShiftCount, hours}),
    // A fleet without any vehicle limit is not reminded of them.
    noCapacityCount > 0 &&
      noCapacityCount < choices.length &&
      t('planRoutes.noCapacity', {count: noCapacityCount}),
    describeTravelModel(t, company),
  ];

  return (
    <Section title={t('planRoutes.defaults')}>
      <AppText size="small" color="muted">
        {sentences.filter(Boolean).join('\n')}
      </AppText>
    </Section>
  );
}
