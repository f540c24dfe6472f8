import type {Box, Stop} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {getBoxStatus, isBoxChecked} from '../model/draftFields';
import type {StopProof} from '../model/useStopProof';

interface DeliveryBoxRowProps {
  proof: StopProof;
  stop: Stop;
  box: Box;
}

export function DeliveryBoxRow({
  proof: {draft, boxes},
  stop,
  box,
}: DeliveryBoxRowProps): ReactElement {
  const {t} = useTranslation();
  const status = getBoxStatus(draft, stop, box);

  function describeStatus(): string | undefined {
    if (status === 'undelivered') {
      const entry = draft.undeliveredBoxes.find(({boxId}) => boxId === box.id);
      return t('partialDelivery.returns', {reason: entry?.reason});
    }
    return status === 'checked' ? undefined : t(`doorScan.status.${status}`);
  }

  return (
    <ListRow
      title={box.barcode}
      subtitle={describeStatus()}
      trailing={
        status === 'undelivered' ? (
          <Icon name="keyboard-return" color="warning" />
        ) : (
          status === 'scanned' && <Icon name="barcode-scan" color="success" />
        )
      }
      selection={{
        role: 'checkbox',
        isChecked: isBoxChecked(status),
      }}
      onPress={() => boxes.toggleBox(stop, box)}
    />
  );
}
