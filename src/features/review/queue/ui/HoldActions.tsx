import {canHoldForClient, type Shipment} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CallButton} from '@/entities/phone/ui/CallButton';
import {useHoldCommands} from '@/entities/shipment/model/useHoldCommands';
import {RescheduleSheet} from '@/entities/shipment/ui/RescheduleSheet';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useScreenExit} from '@/shared/navigation/useScreenExit';
import {Button} from '@/shared/ui/Button';
import {Row} from '@/shared/ui/layout';

/** What the office does before it decides on a hold. Neither action ends the hold. */
export function HoldInquiryButtons({
  shipment: {id, phone},
}: {
  shipment: Shipment;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row align="stretch">
      <CallButton fill variant="soft" phone={phone} />
      <Button
        fill
        variant="soft"
        icon="pencil-outline"
        label={t('hold.editAddress')}
        onPress={() => navigation.navigate('EditShipment', {shipmentId: id})}
      />
    </Row>
  );
}

/** The decisions that take a held shipment out of Review. Every office role can make them. */
export function HoldActions({shipment}: {shipment: Shipment}): ReactElement {
  const {t} = useTranslation();
  const exitScreen = useScreenExit();
  const rescheduleSheet = useDisclosure();
  const {releaseHold, holdForClient, isBusy} = useHoldCommands(
    shipment.id,
    exitScreen,
  );

  return (
    <>
      <Row align="stretch">
        <Button
          fill
          variant="outline"
          label={t('reschedule.action')}
          disabled={isBusy}
          onPress={rescheduleSheet.open}
        />
        {canHoldForClient(shipment) && (
          <Button
            fill
            variant="outline"
            label={t('review.action.returnToClient')}
            disabled={isBusy}
            onPress={holdForClient}
          />
        )}
      </Row>
      <Button
        icon="repeat"
        label={t('nextStep.retry.name')}
        isBusy={isBusy}
        onPress={releaseHold}
      />
      <RescheduleSheet
        shipment={shipment}
        isOpen={rescheduleSheet.isOpen}
        onClose={rescheduleSheet.close}
        onRescheduled={exitScreen}
      />
    </>
  );
}
