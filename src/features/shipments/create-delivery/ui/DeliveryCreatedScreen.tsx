import type {ShipmentWithBoxes} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLabelPrinter} from '@/entities/label/model/useLabelPrinter';
import {PrecisionBadge} from '@/entities/shipment/ui/ShipmentBadges';
import {ShipmentSummaryCard} from '@/entities/shipment/ui/ShipmentSummaryCard';
import {useAppNavigation} from '@/shared/navigation/screens';
import {Badge} from '@/shared/ui/Badge';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Row} from '@/shared/ui/layout';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';

export function DeliveryCreatedScreen({
  delivery,
}: {
  delivery: ShipmentWithBoxes;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {printLabels, isPrinting} = useLabelPrinter();
  const {id, trackingCode, boxes, zoneName, precision} = delivery;

  return (
    <Screen
      title={t('createDelivery.title')}
      footer={
        <>
          <Button
            variant="outline"
            label={t('createDelivery.open')}
            onPress={() =>
              navigation.replace('ShipmentDetail', {shipmentId: id})
            }
          />
          <Button
            icon="printer-outline"
            label={t('createDelivery.printLabels', {count: boxes.length})}
            isBusy={isPrinting}
            onPress={() => printLabels(boxes)}
          />
        </>
      }>
      <ScrollBody>
        <Banner
          tone="success"
          icon="check-circle"
          title={t('createDelivery.createdTitle', {trackingCode})}
          message={t('createDelivery.createdMessage')}
        />
        <ShipmentSummaryCard shipment={delivery} />
        <Row wrap>
          <Badge icon="map-outline" label={zoneName ?? t('shipment.noZone')} />
          <PrecisionBadge precision={precision} />
        </Row>
      </ScrollBody>
    </Screen>
  );
}
