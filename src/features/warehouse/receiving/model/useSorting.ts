import {addDays, getAttemptLimit, type ReceivingResult} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useDueDayFormatter} from '@/entities/company/model/useDueDayFormatter';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useCompany} from '@/shared/services/SessionContext';
import type {Tone} from '@/shared/theme/palettes';
import {
  getOutcomeAppearance,
  getSortingNotice,
  getSortingTitle,
} from './outcomeAppearance';

interface Sorting {
  tone: Tone;
  caption: string | null;
  title: string;
  notice: string | null;
}

/** Says where a scanned box goes: on hold, with the boxes of a later day, or to its zone. */
export function useSorting(result: ReceivingResult): Sorting {
  const {t} = useTranslation();
  const {formatFailureReason} = useFormatters();
  const {today, maxAttempts} = useCompany();
  const formatDueDay = useDueDayFormatter();
  const {outcome, kind, shipment} = result;
  const {type, state, hold, attempts, serviceDate, lastFailureReason} =
    shipment;
  const hasZone =
    outcome !== 'set_aside' && state !== 'canceled' && type === 'delivery';
  const sorting: Sorting = {
    tone: getOutcomeAppearance(result).tone,
    caption: hasZone ? t('receiving.zone') : null,
    title: getSortingTitle(t, result),
    notice: getSortingNotice(t, result, maxAttempts),
  };
  if (!hasZone || outcome === 'confirmation_required') {
    return sorting;
  }

  if (hold || attempts >= getAttemptLimit(shipment, maxAttempts)) {
    return {
      tone: 'warning',
      caption: lastFailureReason && formatFailureReason(lastFailureReason),
      title: t(`hold.${hold ?? 'for_office'}.sortingTitle`),
      notice: hold ? t(`hold.${hold}.message`) : sorting.notice,
    };
  }
  if (serviceDate <= today) {
    return sorting;
  }
  // Tomorrow's truck is unloaded straight into the zones.
  return kind === 'inbound' &&
    lastFailureReason === null &&
    serviceDate === addDays(today, 1)
    ? {...sorting, notice: t('hold.dueTomorrow')}
    : {
        ...sorting,
        tone: 'brand',
        caption: sorting.title,
        title: formatDueDay(serviceDate),
      };
}
