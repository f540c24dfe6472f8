import type {ShipmentDetail} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {useRestoration} from '../model/useRestoration';

export function RestorationBanner({
  shipment,
}: {
  shipment: ShipmentDetail;
}): ReactElement | null {
  const {t} = useTranslation();
  const {canRestore, restoreShipment, isRestoring} = useRestoration(shipment);
  if (!canRestore) {
    return null;
  }
  const needsScan =
    shipment.type === 'delivery' &&
    shipment.boxes.some(box => box.state !== 'in_warehouse');
  const reason = shipment.events
    .flatMap(event => (event.type === 'canceled' ? [event.details.reason] : []))
    .at(-1);

  return (
    <Banner
      tone="neutral"
      icon="cancel"
      title={t(
        reason === 'returned_to_client'
          ? 'cancellation.reasons.returned_to_client'
          : 'cancellation.done',
      )}
      message={t(needsScan ? 'restoration.needsScan' : 'restoration.message')}>
      <Button
        variant="outline"
        icon="backup-restore"
        label={t('restoration.confirm')}
        isBusy={isRestoring}
        onPress={restoreShipment}
      />
    </Banner>
  );
}
