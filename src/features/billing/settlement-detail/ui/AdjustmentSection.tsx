import type {AdjustmentLine, Settlement} from '@tramo/domain';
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
import {AdjustmentSheet} from './AdjustmentSheet';

interface AdjustmentRowProps {
  settlement: Settlement;
  line: AdjustmentLine;
}

function AdjustmentRow({settlement, line}: AdjustmentRowProps): ReactElement {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const {deleteAdjustment, isDeleting} = useAdjustmentDeletion(
    settlement.id,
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
  settlement: Settlement;
}): ReactElement | null {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const isDraft = settlement.state === 'draft';
  const lines = settlement.lines.filter(line => line.kind === 'adjustment');
  if (!isDraft && lines.length === 0) {
    return null;
  }
  return (
    <Section title={t('settlement.section.adjustment')}>
      <RowCard>
        {lines.map(line => (
          <AdjustmentRow key={line.id} settlement={settlement} line={line} />
        ))}
        {isDraft && (
          <Button
            variant="text"
            icon="plus"
            label={t('adjustment.add')}
            onPress={sheet.open}
          />
        )}
      </RowCard>
      <AdjustmentSheet
        settlementId={settlement.id}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </Section>
  );
}
