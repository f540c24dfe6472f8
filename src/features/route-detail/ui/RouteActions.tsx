import {countUnloadedBoxes, getPendingStops, type Route} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRouteDispatch} from '@/entities/route/model/useRouteDispatch';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useAppNavigation} from '@/shared/navigation/screens';
import {Button, type ButtonProps} from '@/shared/ui/Button';
import {Row} from '@/shared/ui/layout';
import {OptionSheet} from '@/shared/ui/OptionSheet';
import {useStopOrdering} from '../model/useStopOrdering';

export function RouteActions({route}: {route: Route}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const startSheet = useDisclosure();
  const {chooseStartStop, optimizeOrder, isSaving} = useStopOrdering(route);
  const {dispatchRoute, isDispatching} = useRouteDispatch(route.id);

  const nextStep: ButtonProps =
    countUnloadedBoxes(route) > 0
      ? {
          icon: 'barcode-scan',
          label: t('loadAudit.title'),
          onPress: () => navigation.navigate('LoadAudit', {routeId: route.id}),
        }
      : {
          icon: 'truck-outline',
          label: t('route.dispatch'),
          isBusy: isDispatching,
          onPress: dispatchRoute,
        };
  if (route.state !== 'draft') {
    return <Button {...nextStep} />;
  }

  return (
    <>
      <Row align="stretch">
        <Button
          fill
          variant="soft"
          icon="flag-outline"
          label={t('routeDetail.chooseStart')}
          onPress={startSheet.open}
        />
        <Button fill variant="soft" {...nextStep} />
      </Row>
      <Button
        icon="map-marker-path"
        label={t('routeDetail.optimize')}
        isBusy={isSaving}
        onPress={optimizeOrder}
      />
      <OptionSheet
        isOpen={startSheet.isOpen}
        onClose={startSheet.close}
        title={t('routeDetail.chooseStart')}
        options={getPendingStops(route).map(({id, shipment}) => ({
          value: id,
          label: getShipmentTitle(shipment),
          description: shipment.addressText,
        }))}
        value={route.startStopId}
        onChange={chooseStartStop}
      />
    </>
  );
}
