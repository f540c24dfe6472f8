import type {Shipment} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/shared/ui/AppText';
import {Banner} from '@/shared/ui/Banner';
import type {ShipmentAssignment} from '../model/useShipmentAssignment';
import {StopPositionChips} from './StopPositionChips';

interface AssignmentOutcomeProps {
  assignment: ShipmentAssignment;
  shipment: Pick<Shipment, 'type' | 'state'>;
}

/** Says what giving the shipment to the chosen driver does, and offers its position on a route under way. */
export function AssignmentOutcome({
  assignment: {driverId, route, position, setPosition},
  shipment: {type, state},
}: AssignmentOutcomeProps): ReactElement | null {
  const {t} = useTranslation();
  if (!driverId) {
    return null;
  }
  const outcome = route?.state === 'dispatched' ? type : 'undispatched';

  return (
    <>
      {route && route.state !== 'draft' && (
        <StopPositionChips value={position} onChange={setPosition} />
      )}
      <AppText size="small" color="muted">
        {route
          ? t(`assignment.outcome.${outcome}`, {number: route.number})
          : t('assignment.outcome.newRoute')}
      </AppText>
      {type === 'delivery' && state === 'manifested' && (
        <Banner
          tone="warning"
          icon="package-variant-closed-check"
          title={t('assignment.receiptTitle')}
          message={t('assignment.receiptMessage')}
        />
      )}
    </>
  );
}
