import type {AdjustmentLine, SettlementView} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountText} from '@/entities/settlement/ui/AmountText';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Button} from '@/shared/ui/Button';
import {RowCard} from '@/shared/ui/Card';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';
import {useAdjustmentDeletion} from '../model/useAdjustmentDeletion';
import {useStoredDraft} from '../model/useStoredDraft';
import {AdjustmentSheet} from './AdjustmentSheet';

interface AdjustmentRowProps {
  settlement: SettlementView;
  settlementId: string;
  line: AdjustmentLine;
}

function AdjustmentRow({
  settlement,
  settlementId,
  line,
}: AdjustmentRowProps): ReactElement {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const {deleteAdjustment, isDeleting} = useAdjustmentDeletion(
    settlementId,
    line.id,
    sheet.close,
  );
  return (
    <>
      <ListRow
        title={line.desc}
        trailing={
          <AmountText amount={line.amount} currency={settlement.currency} />
        }
        onPress={settlement.state === 'draft' ? sheet.open : undefined}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('adjustment.deleteTitle')}
        message={t('adjustment.deleteMessage', {description: line.desc})}
        confirmButton={{
          variant: 'danger',
          label: t('common.delete'),
          isBusy: isDeleting,
          onPress: deleteAdjustment,
        }}
      />
    </>
  );
}

export function AdjustmentSection({
  settlement,
}: {
  settlement: SettlementView;
}): ReactElement | null {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const {draftId, storeDraft, isStoring} = useStoredDraft(settlement);
  const {id} = settlement;
  const isDraft = settlement.state === 'draft';
  const lines = settlement.lines.filter(line => line.kind === 'adjustment');
  if (!isDraft && lines.length === 0) {
    return null;
  }
  return (
    <Section title={t('settlement.section.adjustment')}>
      <RowCard>
        {id &&
          lines.map(line => (
            <AdjustmentRow
              key={line.id}
              settlement={settlement}
              settlementId={id}
              line={line}
            />
          ))}
        {isDraft && (
          <Button
            variant="text"
            icon="plus"
            label={t('adjustment.add')}
            isBusy={isStoring}
            onPress={() => storeDraft(sheet.open)}
          />
        )}
      </RowCard>
      {draftId && (
        <AdjustmentSheet
          currency={settlement.currency}
          settlementId={draftId}
          isOpen={sheet.isOpen}
          onClose={sheet.close}
        />
      )}
    </Section>
  );
}
