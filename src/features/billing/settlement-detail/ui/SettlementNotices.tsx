import type {Settlement} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '@/shared/navigation/screens';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';

interface NoticeProps {
  settlement: Settlement;
}

export function CloseBlockers({settlement}: NoticeProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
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
  settlement: {warnings},
}: NoticeProps): ReactElement | null {
  const {t} = useTranslation();
  if (warnings.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="alert-outline"
      title={t('settlement.warningTitle')}
      message={warnings
        .map(({code, count = 0}) => t(`settlement.warning.${code}`, {count}))
        .join('\n')}
    />
  );
}
