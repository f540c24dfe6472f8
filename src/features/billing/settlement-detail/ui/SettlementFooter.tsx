import {findCloseBlocker, type SettlementView} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePermission} from '@/shared/services/storeHooks';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {useSettlementClosing} from '../model/useSettlementClosing';
import {useSettlementDocuments} from '../model/useSettlementDocuments';
import {CloseSettlementSheet} from './CloseSettlementSheet';

interface SettlementFooterProps {
  settlement: SettlementView;
  onClosed: (settlementId: string) => void;
}

export function SettlementFooter({
  settlement,
  onClosed,
}: SettlementFooterProps): ReactElement {
  const {t} = useTranslation();
  const {openPdf, isOpeningPdf} = useSettlementDocuments();
  const canClose = usePermission('closeSettlement');
  const closing = useSettlementClosing(settlement, closedSettlement => {
    onClosed(closedSettlement.id);
    openPdf({settlement: closedSettlement, replacesScreen: true});
  });
  const {state, partyType} = settlement;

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
          disabled={findCloseBlocker(settlement) !== null}
          isBusy={closing.isOpening || isOpeningPdf}
          onPress={closing.openConfirmation}
        />
      ) : (
        <Button
          icon="file-document-outline"
          label={t(`settlement.view.${partyType}`)}
          isBusy={isOpeningPdf}
          onPress={() => openPdf({settlement})}
        />
      )}
      <CloseSettlementSheet
        closing={closing}
        chosenPeriodTo={settlement.periodTo}
      />
    </>
  );
}
