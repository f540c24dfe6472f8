import type {PartyBalance} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountText} from '@/entities/settlement/ui/AmountText';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useAppNavigation} from '@/shared/navigation/screens';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {RowCard} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';
import {Sheet, type SheetProps} from '@/shared/ui/Sheet';
import {
  getExportPeriod,
  type CloseAllFlow,
  type FlaggedBalance,
} from '../model/useCloseAll';
import {usePeriodExport} from '../model/usePeriodExport';

interface FlowProps {
  flow: CloseAllFlow;
}

function Confirmation({
  flow: {plan, currentIndex, closeAll},
}: FlowProps): ReactElement {
  const {t} = useTranslation();
  const {formatShortPeriod} = useFormatters();
  const count = plan.ready.length;
  const isPeriodOngoing = plan.ready
    .flatMap(balance => balance.warnings)
    .some(({code}) => code === 'period_not_ended');
  return (
    <>
      <RowCard>
        {plan.ready.map(balance => (
          <ListRow
            key={balance.partyId}
            title={balance.partyName}
            subtitle={joinDetails(
              t(`party.${balance.partyType}`),
              formatShortPeriod(balance.periodFrom, balance.periodTo),
            )}
            trailing={
              <AmountText amount={balance.total} currency={balance.currency} />
            }
          />
        ))}
      </RowCard>
      {isPeriodOngoing && (
        <Banner
          tone="warning"
          icon="calendar-clock"
          title={t('settlement.warning.period_not_ended')}
        />
      )}
      <Button
        icon="file-check-outline"
        label={
          currentIndex === null
            ? t('closeAll.confirm', {count})
            : t('closeAll.progress', {position: currentIndex + 1, total: count})
        }
        isBusy={currentIndex !== null}
        onPress={closeAll}
      />
    </>
  );
}

function FlaggedSection({
  flagged,
  onOpen,
}: {
  flagged: FlaggedBalance[];
  onOpen: (balance: PartyBalance) => void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Section title={t('closeAll.flagged')}>
      <RowCard>
        {flagged.map(({balance, reason}) => (
          <ListRow
            key={balance.partyId}
            leading={<Icon name="alert-outline" color="warning" />}
            title={balance.partyName}
            subtitle={reason}
            onPress={() => onOpen(balance)}
          />
        ))}
      </RowCard>
    </Section>
  );
}

/** Confirms the close of every ready balance, then reports what closed and what stays open. */
export function CloseAllSheet({flow}: FlowProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {exportPeriod, isExporting} = usePeriodExport();
  const {sheet, plan, result, currentIndex} = flow;
  const {flagged} = result ?? plan;
  const isConfirming = !result && plan.ready.length > 0;
  const closedPeriod = result && getExportPeriod(result.closed);

  function getHeading(): Pick<SheetProps, 'title' | 'message'> {
    if (result) {
      return {title: t('closeAll.resultTitle', {count: result.closed.length})};
    }
    return isConfirming
      ? {
          title: t('closeAll.title', {count: plan.ready.length}),
          message: t('closeAll.message'),
        }
      : {
          title: t('closeAll.noneReadyTitle'),
          message: t('closeAll.noneReadyMessage'),
        };
  }

  function openDraft({
    partyType,
    partyId,
    periodFrom,
    periodTo,
  }: PartyBalance): void {
    sheet.close();
    navigation.navigate('SettlementDetail', {
      partyType,
      partyId,
      periodFrom,
      periodTo,
    });
  }

  return (
    <Sheet isOpen={sheet.isOpen} onClose={sheet.close} {...getHeading()}>
      {isConfirming && <Confirmation flow={flow} />}
      {closedPeriod && (
        <Button
          icon="export-variant"
          label={t('periodExport.title')}
          isBusy={isExporting}
          onPress={() => exportPeriod(closedPeriod)}
        />
      )}
      {flagged.length > 0 && (
        <FlaggedSection flagged={flagged} onOpen={openDraft} />
      )}
      <Button
        variant="text"
        label={t(isConfirming ? 'common.cancel' : 'closeAll.done')}
        disabled={currentIndex !== null}
        onPress={sheet.close}
      />
    </Sheet>
  );
}
