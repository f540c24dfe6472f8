import type {Settlement} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSettlementFormatters} from '@/entities/settlement/model/useSettlementFormatters';
import {TotalCard} from '@/entities/settlement/ui/TotalCard';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {usePermission} from '@/shared/services/storeHooks';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {useSettlementClosing} from '../model/useSettlementClosing';
import {useSettlementDocuments} from '../model/useSettlementDocuments';
import {SettlementWarnings} from './SettlementNotices';

export function SettlementFooter({
  settlement,
}: {
  settlement: Settlement;
}): ReactElement {
  const {t} = useTranslation();
  const {formatPeriod} = useSettlementFormatters();
  const {openPdf, isOpeningPdf} = useSettlementDocuments();
  const canClose = usePermission('closeSettlement');
  const sheet = useDisclosure();
  const {closeSettlement, isClosing} = useSettlementClosing(
    settlement,
    closedSettlement => {
      sheet.close();
      openPdf({settlement: closedSettlement, replacesScreen: true});
    },
  );
  const {state, partyType, total, currency} = settlement;
  const isBlocked =
    settlement.overlappedSettlement !== null || settlement.unratedStopCount > 0;

  return (
    <>
      {state === 'draft' && (
        <AppText size="small" color="muted" align="center">
          {t(canClose ? 'settlement.closeHint' : 'settlement.adminOnly')}
        </AppText>
      )}
      {state === 'draft' && canClose ? (
        <Button
          icon="file-check-outline"
          label={t('settlement.close')}
          disabled={isBlocked}
          isBusy={isOpeningPdf}
          onPress={sheet.open}
        />
      ) : (
        <Button
          icon="file-document-outline"
          label={t(`settlement.view.${partyType}`)}
          isBusy={isOpeningPdf}
          onPress={() => openPdf({settlement})}
        />
      )}
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('settlement.closeTitle')}
        message={t('settlement.closeMessage', {
          name: settlement.partyName,
          period: formatPeriod(settlement.periodFrom, settlement.periodTo),
        })}
        confirmButton={{
          icon: 'lock-outline',
          label: t('settlement.close'),
          isBusy: isClosing,
          onPress: closeSettlement,
        }}>
        <TotalCard partyType={partyType} amount={total} currency={currency} />
        <SettlementWarnings settlement={settlement} />
      </ConfirmSheet>
    </>
  );
}
