import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useAppNavigation} from '@/shared/navigation/screens';
import {Button} from '@/shared/ui/Button';
import {RowCard} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Row} from '@/shared/ui/layout';
import {ListRow} from '@/shared/ui/ListRow';
import {
  RETURNS_FILTER,
  useReturnedShipments,
} from '../model/useReturnedShipments';

/** The returned deliveries, which become routable when Receiving scans them. */
export function ReturnsCard({
  returnedCount,
}: {
  returnedCount: number;
}): ReactElement {
  const {t} = useTranslation();
  const {formatFailureReason} = useFormatters();
  const navigation = useAppNavigation();
  const {isOpen, open, close} = useDisclosure();
  const query = useReturnedShipments(isOpen);

  return (
    <RowCard>
      <ListRow
        leading={<Icon name="keyboard-return" color="warning" />}
        title={t('routesBoard.returns', {count: returnedCount})}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
        onPress={isOpen ? close : open}
      />
      {isOpen &&
        query.data?.items.map(shipment => (
          <ListRow
            key={shipment.id}
            title={getShipmentTitle(shipment)}
            subtitle={joinDetails(
              shipment.trackingCode,
              shipment.zoneName,
              formatFailureReason(shipment.lastFailureReason),
            )}
            trailing={t('counts.boxes', {count: shipment.boxCount})}
            onPress={() =>
              navigation.navigate('ShipmentDetail', {shipmentId: shipment.id})
            }
          />
        ))}
      {isOpen && (
        <Row>
          <Button
            fill
            variant="text"
            label={t('routesBoard.showAllReturns')}
            isBusy={query.isLoading}
            onPress={() =>
              navigation.popTo('Main', {
                screen: 'Shipments',
                params: {filter: RETURNS_FILTER},
              })
            }
          />
          <Button
            fill
            variant="text"
            icon="barcode-scan"
            label={t('routesBoard.scanReturns')}
            onPress={() => navigation.popTo('Main', {screen: 'Receiving'})}
          />
        </Row>
      )}
    </RowCard>
  );
}
