import {WORK_OUTCOMES, type PartyType, type WorkOutcome} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import type {Option} from '@/shared/ui/OptionSheet';

/** A handover at the warehouse pays no driver. */
const OUTCOMES_BY_PARTY: Record<PartyType, readonly WorkOutcome[]> = {
  client: WORK_OUTCOMES,
  driver: ['delivered', 'picked', 'failed'],
};

export function useOutcomeOptions(partyType: PartyType): Option<WorkOutcome>[] {
  const {t} = useTranslation();
  return OUTCOMES_BY_PARTY[partyType].map(value => ({
    value,
    label: t(`rateOutcome.${value}`),
  }));
}
