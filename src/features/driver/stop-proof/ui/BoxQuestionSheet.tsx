import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Button} from '@/shared/ui/Button';
import {OptionList} from '@/shared/ui/OptionSheet';
import {Section} from '@/shared/ui/Section';
import {Sheet} from '@/shared/ui/Sheet';
import type {DeliveryBoxes} from '../model/useDeliveryBoxes';
import {useFailureReasons} from '../model/useFailureReasons';

export function BoxQuestionSheet({
  boxes,
}: {
  boxes: DeliveryBoxes;
}): ReactElement {
  const {t} = useTranslation();
  const {formatFailureReason} = useFormatters();
  const reasons = useFailureReasons();

  return (
    <Sheet
      isOpen={boxes.isAsking}
      onClose={boxes.cancelQuestion}
      title={boxes.question?.box.barcode}>
      {boxes.question?.status === 'awaiting_scan' && (
        <Button
          variant="soft"
          icon="barcode-off"
          label={t('doorScan.tickByHand')}
          onPress={boxes.markUnreadable}
        />
      )}
      <Section title={t('partialDelivery.reasonQuestion')}>
        <OptionList
          options={reasons.map(reason => ({
            value: reason,
            label: formatFailureReason(reason),
          }))}
          value={undefined}
          onChange={boxes.markUndelivered}
        />
      </Section>
    </Sheet>
  );
}
