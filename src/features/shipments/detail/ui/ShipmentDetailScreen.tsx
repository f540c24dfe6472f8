import {
  isShipmentOnHold,
  isShipmentUnrouted,
  type ShipmentDetail,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CallIconButton} from '@/entities/phone/ui/CallButton';
import {useShipment} from '@/entities/shipment/model/useShipment';
import {CancelShipmentSheet} from '@/entities/shipment/ui/CancelShipmentSheet';
import {RescheduleSheet} from '@/entities/shipment/ui/RescheduleSheet';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useAppNavigation, type ScreenProps} from '@/shared/navigation/screens';
import {useCompany} from '@/shared/services/SessionContext';
import {HeaderMenu} from '@/shared/ui/ActionSheet';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {QueryScreen} from '@/shared/ui/QueryScreen';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import type {RefreshHandler} from '@/shared/ui/useRefreshControl';
import {useShipmentActions} from '../model/useShipmentActions';
import {AssignmentButton} from './AssignmentButton';
import {BoxesSection} from './BoxesSection';
import {ChargeSection} from './ChargeSection';
import {ErasureBanner} from './ErasureBanner';
import {HandoverSections} from './HandoverSections';
import {LocationCard} from './LocationCard';
import {ProofSection} from './ProofSection';
import {RemainderBanners} from './RemainderBanners';
import {ReplaceLinkSheet} from './ReplaceLinkSheet';
import {RestorationBanner} from './RestorationBanner';
import {ShipmentOverviewCard} from './ShipmentOverviewCard';
import {TimelineSection} from './TimelineSection';

function ShipmentDetailContent({
  shipment,
  onRefresh,
}: {
  shipment: ShipmentDetail;
  onRefresh: RefreshHandler;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {actions, sheets} = useShipmentActions(shipment);
  const {trackingCode, route} = shipment;
  const {maxAttempts} = useCompany();
  const canAssign =
    isShipmentUnrouted(shipment) && !isShipmentOnHold(shipment, maxAttempts);

  return (
    <Screen
      title={trackingCode}
      subtitle={joinDetails(
        t(`shipmentType.${shipment.type}`),
        shipment.clientName,
      )}
      headerRight={
        <>
          <CallIconButton variant="header" phone={shipment.phone} />
          <HeaderMenu title={trackingCode} actions={actions} />
        </>
      }
      footer={
        (route || canAssign) && (
          <>
            {route && (
              <Button
                variant={canAssign ? 'soft' : 'primary'}
                icon="map-marker-path"
                label={t('shipmentDetail.openRoute')}
                onPress={() =>
                  navigation.navigate(
                    'RouteDetail',
                    {routeId: route.id},
                    {pop: true},
                  )
                }
              />
            )}
            {canAssign && <AssignmentButton shipment={shipment} />}
          </>
        )
      }>
      <ScrollBody onRefresh={onRefresh}>
        {shipment.recipientErasedAt ? (
          <ErasureBanner erasedAt={shipment.recipientErasedAt} />
        ) : null}
        <RestorationBanner shipment={shipment} />
        {shipment.hold && (
          <Banner
            tone="warning"
            icon="pause-circle-outline"
            title={t(`hold.${shipment.hold}.title`)}
            message={t(`hold.${shipment.hold}.message`)}
          />
        )}
        <RemainderBanners shipment={shipment} />
        <ShipmentOverviewCard shipment={shipment} />
        <HandoverSections shipment={shipment} />
        {[...shipment.proofs].reverse().map(proof => (
          <ProofSection
            key={proof.id}
            proof={proof}
            trackingCode={trackingCode}
          />
        ))}
        {!shipment.recipientErasedAt && <LocationCard shipment={shipment} />}
        <ChargeSection shipment={shipment} />
        <BoxesSection shipment={shipment} />
        <TimelineSection events={shipment.events} />
      </ScrollBody>
      <RescheduleSheet
        shipment={shipment}
        {...sheets.getSheetProps('reschedule')}
      />
      <ReplaceLinkSheet
        shipmentId={shipment.id}
        {...sheets.getSheetProps('replaceLink')}
      />
      <CancelShipmentSheet
        shipment={shipment}
        {...sheets.getSheetProps('cancel')}
      />
    </Screen>
  );
}

export function ShipmentDetailScreen({
  route,
}: ScreenProps<'ShipmentDetail'>): ReactElement {
  const {t} = useTranslation();
  const query = useShipment(route.params.shipmentId);
  return (
    <QueryScreen title={t('shipmentDetail.title')} query={query}>
      {shipment => (
        <ShipmentDetailContent shipment={shipment} onRefresh={query.refetch} />
      )}
    </QueryScreen>
  );
}
