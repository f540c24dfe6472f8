import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TotalCard} from '@/entities/settlement/ui/TotalCard';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useCompany} from '@/shared/services/SessionContext';
import {Banner} from '@/shared/ui/Banner';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import type {SettlementClosingFlow} from '../model/useSettlementClosing';
import {CollectionCards} from './CollectionCards';
import {SettlementWarnings} from './SettlementNotices';

interface CloseSettlementSheetProps {
  closing: SettlementClosingFlow;
  /** The last date that the user chose, which closing may bring forward. */
  chosenPeriodTo: string;
}

export function CloseSettlementSheet({
  closing: {sheet, confirmedDraft, closeSettlement, isClosing},
  chosenPeriodTo,
}: CloseSettlementSheetProps): ReactElement | null {
  const {t} = useTranslation();
  const {today} = useCompany();
  const {formatDate, formatPeriod} = useFormatters();
  if (!confirmedDraft) {
    return null;
  }
  const {partyType, partyName, periodFrom, periodTo, total, currency} =
    confirmedDraft;
  const isEmpty =
    confirmedDraft.lines.length === 0 &&
    confirmedDraft.collectionTotals.length === 0;

  return (
    <ConfirmSheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={t('settlement.closeTitle')}
      message={t('settlement.closeMessage', {
        name: partyName,
        period: formatPeriod(periodFrom, periodTo),
      })}
      confirmButton={{
        icon: 'lock-outline',
        label: t(isEmpty ? 'settlement.closeEmpty' : 'settlement.close'),
        isBusy: isClosing,
        onPress: () => closeSettlement(confirmedDraft),
      }}>
      <TotalCard partyType={partyType} amount={total} currency={currency} />
      <CollectionCards totals={confirmedDraft.collectionTotals} />
      {periodTo < chosenPeriodTo && (
        <Banner
          tone="brand"
          icon="calendar-end"
          title={t(
            `settlement.endsEarlyTitle.${periodTo === today ? 'today' : 'firstDay'}`,
          )}
          message={t('settlement.endsEarlyMessage', {
            date: formatDate(chosenPeriodTo),
          })}
        />
      )}
      {isEmpty && (
        <Banner
          tone="warning"
          icon="file-hidden"
          title={t('settlement.emptyTitle')}
          message={t('settlement.emptyMessage')}
        />
      )}
      <SettlementWarnings settlement={confirmedDraft} />
    </ConfirmSheet>
  );
}
