import {
  isAppliedSuccess,
  type Shipment,
  type ShipmentDetail,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {describePartialDelivery} from '@/entities/proof/model/describePartialDelivery';
import {useAppNavigation} from '@/shared/navigation/screens';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';

function ShipmentLink({
  shipment: {id, trackingCode},
}: {
  shipment: Pick<Shipment, 'id' | 'trackingCode'>;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      variant="outline"
      label={t('partialDelivery.open', {trackingCode})}
      onPress={() => navigation.push('ShipmentDetail', {shipmentId: id})}
    />
  );
}

/** Links a partly delivered shipment and its remainder to each other. */
export function RemainderBanners({
  shipment: {proofs, remainders, remainderOf},
}: {
  shipment: ShipmentDetail;
}): ReactElement {
  const {t} = useTranslation();
  const partialProof = proofs.find(
    proof => isAppliedSuccess(proof) && proof.undeliveredBoxes.length > 0,
  );

  return (
    <>
      {remainders.length > 0 && (
        <Banner
          tone="warning"
          icon="package-variant-closed-remove"
          title={
            partialProof
              ? describePartialDelivery(t, partialProof)
              : t('shipmentEvent.remainder_created')
          }
          message={remainders
            .map(({trackingCode, boxCount}) =>
              t('partialDelivery.remainder', {count: boxCount, trackingCode}),
            )
            .join('\n')}>
          {remainders.map(remainder => (
            <ShipmentLink key={remainder.id} shipment={remainder} />
          ))}
        </Banner>
      )}
      {remainderOf && (
        <Banner
          tone="brand"
          icon="link-variant"
          title={t('partialDelivery.remainderOf', remainderOf)}>
          <ShipmentLink shipment={remainderOf} />
        </Banner>
      )}
    </>
  );
}
