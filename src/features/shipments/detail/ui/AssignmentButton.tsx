import type {ShipmentDetail} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useShipmentAssignment} from '@/entities/route/model/useShipmentAssignment';
import {AssignmentOutcome} from '@/entities/route/ui/AssignmentOutcome';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Button} from '@/shared/ui/Button';
import {CollapsingOptionList} from '@/shared/ui/CollapsingOptionList';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';

export function AssignmentButton({
  shipment,
}: {
  shipment: ShipmentDetail;
}): ReactElement {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const assignment = useShipmentAssignment(shipment.serviceDate);

  return (
    <>
      <Button
        icon="account-arrow-right-outline"
        label={t('assignment.action')}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('assignment.title', {trackingCode: shipment.trackingCode})}
        confirmButton={{
          icon: 'plus',
          label: t(
            assignment.driverId && !assignment.route
              ? 'routesBoard.createRoute'
              : 'route.addToRoute',
          ),
          disabled: !assignment.driverId,
          isBusy: assignment.isAssigning,
          onPress: () => assignment.assignShipment(shipment, sheet.close),
        }}>
        <CollapsingOptionList
          {...assignment.drivers}
          value={assignment.driverId}
          onChange={assignment.setDriverId}
        />
        <AssignmentOutcome assignment={assignment} shipment={shipment} />
      </ConfirmSheet>
    </>
  );
}
