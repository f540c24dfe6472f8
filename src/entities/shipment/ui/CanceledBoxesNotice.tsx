import {listLostBoxes, type Box, type Cancellation} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/shared/ui/Banner';

interface CanceledBoxesNoticeProps {
  boxes: Box[];
  reason: Cancellation['reason'];
  canWriteOff: boolean;
}

/** Says what a cancellation does to the boxes. */
export function CanceledBoxesNotice({
  boxes,
  reason,
  canWriteOff,
}: CanceledBoxesNoticeProps): ReactElement {
  const {t} = useTranslation();
  const lostBoxes = canWriteOff ? listLostBoxes(boxes, reason) : [];
  const holders = boxes
    .filter(box => !lostBoxes.includes(box))
    .flatMap(box => box.holder ?? []);
  return (
    <>
      {lostBoxes.length > 0 && (
        <Banner
          tone="warning"
          icon="package-variant-closed-remove"
          title={t('writeOff.count', {count: lostBoxes.length})}
        />
      )}
      {holders[0] && (
        <Banner
          tone="warning"
          icon="dolly"
          title={t('heldBoxes.untilScanned', {
            count: holders.length,
            name: holders[0].driverName,
          })}
        />
      )}
    </>
  );
}
