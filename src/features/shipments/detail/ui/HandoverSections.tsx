import {
  canVoidHandoverItem,
  requireRecord,
  type Handover,
  type ShipmentDetail,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useReceipt} from '@/entities/handover/model/useReceipt';
import {MediaImage} from '@/entities/proof/ui/MediaImage';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {usePermission} from '@/shared/services/storeHooks';
import {AppText} from '@/shared/ui/AppText';
import {Badge} from '@/shared/ui/Badge';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Column, Row} from '@/shared/ui/layout';
import {Section} from '@/shared/ui/Section';
import {useShipmentHandovers} from '../model/useShipmentHandovers';
import {CounterPayment} from './CounterPayment';
import {VoidHandoverSheet} from './VoidHandoverSheet';

interface HandoverSectionProps {
  handover: Handover;
  shipment: ShipmentDetail;
}

function HandoverSection({
  handover,
  shipment,
}: HandoverSectionProps): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {openReceipt, isOpening} = useReceipt(handover);
  const voidSheet = useDisclosure();
  const {recipientType, receiverName, authorName, signatureUrl, at, items} =
    handover;
  const item = requireRecord(
    items.find(({shipmentId}) => shipmentId === shipment.id),
    'handover item',
    shipment.id,
  );
  const canVoid =
    usePermission('resolveReview') &&
    !shipment.recipientErasedAt &&
    canVoidHandoverItem(handover, item, shipment);

  return (
    <Section
      title={t(`handover.${recipientType}.title`)}
      detail={formatDateTime(at)}>
      <Card>
        <Row>
          <Column fill>
            <AppText>
              {t('proof.subject.delivered')}{' '}
              <AppText weight="bold">{receiverName}</AppText>
            </AppText>
            <AppText size="small" color="muted">
              {authorName}
            </AppText>
          </Column>
          {item.isVoided && (
            <Badge icon="cancel" label={t('proof.status.voided')} />
          )}
        </Row>
        {item.collection && <CounterPayment collection={item.collection} />}
        {signatureUrl !== null && (
          <Row>
            <MediaImage kind="signature" url={signatureUrl} />
          </Row>
        )}
        <Row align="stretch">
          <Button
            fill
            variant="outline"
            icon="file-pdf-box"
            label={t('handover.viewReceipt')}
            isBusy={isOpening}
            onPress={openReceipt}
          />
          {canVoid && (
            <Button
              fill
              variant="outline"
              label={t('voidHandover.action')}
              onPress={voidSheet.open}
            />
          )}
        </Row>
      </Card>
      <VoidHandoverSheet
        handover={handover}
        shipmentId={shipment.id}
        isOpen={voidSheet.isOpen}
        onClose={voidSheet.close}
      />
    </Section>
  );
}

export function HandoverSections({
  shipment,
}: {
  shipment: ShipmentDetail;
}): ReactElement[] {
  return useShipmentHandovers(shipment).map(handover => (
    <HandoverSection
      key={handover.id}
      handover={handover}
      shipment={shipment}
    />
  ));
}
