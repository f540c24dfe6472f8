import type {BoardZone} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ShipmentPinsBanner} from '@/entities/location/ui/DoubtfulPinsBanner';
import {useAppNavigation} from '@/shared/navigation/screens';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {Column, Row} from '@/shared/ui/layout';
import {CargoTotals} from './CargoTotals';
import {ReturnsCard} from './ReturnsCard';

interface ZoneListHeaderProps {
  zones: BoardZone[];
  returnedCount: number;
}

export function ZoneListHeader({
  zones,
  returnedCount,
}: ZoneListHeaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const readyZones = zones.filter(zone => zone.shipmentCount > 0);
  return (
    <>
      {returnedCount > 0 && <ReturnsCard returnedCount={returnedCount} />}
      <ShipmentPinsBanner filter={{}} />
      {zones.length > 0 && (
        <Row wrap justify="space-between">
          <Column>
            <AppText weight="medium">
              {t('routesBoard.zonesReady', {count: readyZones.length})}
            </AppText>
            <CargoTotals items={readyZones} />
          </Column>
          <Button
            variant="outline"
            icon="auto-fix"
            label={t('planRoutes.title')}
            onPress={() => navigation.navigate('PlanRoutes')}
          />
        </Row>
      )}
    </>
  );
}
