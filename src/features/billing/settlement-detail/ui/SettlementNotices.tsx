import {addDays, type Period, type SettlementView} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSettlementFormatters} from '@/entities/settlement/model/useSettlementFormatters';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useAppNavigation} from '@/shared/navigation/screens';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';

interface NoticeProps {
  settlement: SettlementView;
}

export function CloseBlockers({settlement}: NoticeProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {formatDate} = useFormatters();
  const {partyId, overlappedSettlement, unratedStopCount} = settlement;
  return (
    <>
      {overlappedSettlement && (
        <Banner
          tone="danger"
          icon="calendar-alert"
          title={t('errors.settlement_period_overlap', {
            number: overlappedSettlement.number,
          })}
          message={t('settlement.overlapHint')}
        />
      )}
      {settlement.startsTooLate && (
        <Banner
          tone="danger"
          icon="calendar-clock"
          title={t('errors.settlement_period_not_started')}
          message={t('settlement.notStartedHint', {
            date: formatDate(addDays(settlement.periodFrom, -1)),
          })}
        />
      )}
      {unratedStopCount > 0 && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t('settlement.unrated', {count: unratedStopCount})}
          message={t('settlement.unratedHint')}>
          <Button
            variant="outline"
            icon="tag-outline"
            label={t('settlement.editRates')}
            onPress={() => navigation.navigate('PartyRates', {partyId})}
          />
        </Banner>
      )}
    </>
  );
}

export function SettlementWarnings({
  settlement: {warnings, earlierWorkPeriod},
  onShowPeriod,
}: NoticeProps & {
  onShowPeriod?: (period: Period) => void;
}): ReactElement | null {
  const {t} = useTranslation();
  const {formatShortPeriod} = useFormatters();
  const {formatWarning} = useSettlementFormatters();
  if (warnings.length === 0) {
    return null;
  }
  const texts = warnings.map(formatWarning);
  return (
    <Banner
      tone="warning"
      icon="alert-outline"
      title={t('settlement.warningTitle')}
      message={texts
        .map(text => (texts.length > 1 ? `• ${text}` : text))
        .join('\n')}>
      {earlierWorkPeriod && onShowPeriod && (
        <Button
          variant="outline"
          icon="history"
          label={t('settlement.showEarlierWork', {
            period: formatShortPeriod(
              earlierWorkPeriod.periodFrom,
              earlierWorkPeriod.periodTo,
            ),
          })}
          onPress={() => onShowPeriod(earlierWorkPeriod)}
        />
      )}
    </Banner>
  );
}
