import type {ShipmentCharge, ShipmentDetail} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountText} from '@/entities/settlement/ui/AmountText';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {RowCard} from '@/shared/ui/Card';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';
import {
  useChargeDeletion,
  useShipmentCharges,
} from '../model/useShipmentCharges';

function ChargeRow({charge}: {charge: ShipmentCharge}): ReactElement {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const {deleteCharge, isDeleting} = useChargeDeletion(charge, sheet.close);
  const {label, partyType, status, amount, currency} = charge;
  return (
    <>
      <ListRow
        title={label}
        subtitle={joinDetails(
          t(`shipmentCharge.party.${partyType}`),
          t(`shipmentCharge.status.${status}`),
        )}
        trailing={<AmountText amount={amount} currency={currency} />}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('shipmentCharge.deleteTitle', {label})}
        message={t(
          status === 'settled'
            ? 'shipmentCharge.deleteSettledMessage'
            : 'shipmentCharge.deleteMessage',
        )}
        confirmButton={{
          variant: 'danger',
          label: t('common.delete'),
          isBusy: isDeleting,
          onPress: deleteCharge,
        }}
      />
    </>
  );
}

export function ChargeSection({
  shipment,
}: {
  shipment: ShipmentDetail;
}): ReactElement | null {
  const {t} = useTranslation();
  const charges = useShipmentCharges(shipment);
  if (charges.length === 0) {
    return null;
  }
  return (
    <Section title={t('shipmentCharge.section')}>
      <RowCard>
        {charges.map(charge => (
          <ChargeRow key={charge.id} charge={charge} />
        ))}
      </RowCard>
    </Section>
  );
}
