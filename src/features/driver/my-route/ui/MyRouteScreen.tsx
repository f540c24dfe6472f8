import type {Stop} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {UploadBanner} from '@/entities/assigned-route/ui/UploadBanner';
import {NotificationPanel} from '@/entities/notification/ui/NotificationPanel';
import {getRouteTitle} from '@/entities/route/model/routeAppearance';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useDevice} from '@/shared/services/AppServices';
import {EmptyState} from '@/shared/ui/EmptyState';
import {IconButton} from '@/shared/ui/IconButton';
import {Row} from '@/shared/ui/layout';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {useMyRoute} from '../model/useMyRoute';
import {useRouteEstimates} from '../model/useRouteEstimates';
import {HeldCashBadge} from './HeldCashBadge';
import {RouteTabs} from './RouteTabs';
import {StopScanner} from './StopScanner';
import {VisitList} from './VisitList';

export function MyRouteScreen(): ReactElement {
  const {t} = useTranslation();
  const {formatLongDate} = useFormatters();
  const navigation = useAppNavigation();
  const {map} = useDevice();
  const {query, route, selectRoute, selection} = useMyRoute();
  const estimates = useRouteEstimates(query.data);
  const mapPanel = useDisclosure();
  const scanPanel = useDisclosure();

  // The camera would leave no room for the card.
  function openScannedStop(stop: Stop): void {
    scanPanel.close();
    selection.openStop(stop);
  }

  return (
    <Screen
      title={t('menu.MyRoute')}
      subtitle={
        route &&
        joinDetails(getRouteTitle(t, route), formatLongDate(route.date))
      }
      headerRight={
        route && (
          <Row gap="xs">
            <IconButton
              variant="header"
              icon={scanPanel.isOpen ? 'barcode-off' : 'barcode-scan'}
              label={t(
                scanPanel.isOpen ? 'doorScan.stop' : 'doorScan.findStop',
              )}
              onPress={scanPanel.isOpen ? scanPanel.close : scanPanel.open}
            />
            {map && (
              <IconButton
                variant="header"
                icon={mapPanel.isOpen ? 'format-list-numbered' : 'map-outline'}
                label={t(
                  mapPanel.isOpen ? 'myRoute.hideMap' : 'myRoute.showMap',
                )}
                onPress={mapPanel.isOpen ? mapPanel.close : mapPanel.open}
              />
            )}
          </Row>
        )
      }
      banner={
        <UploadBanner
          onPress={() => navigation.popTo('Main', {screen: 'Uploads'})}
        />
      }>
      <NotificationPanel />
      <QueryView query={query}>
        {routes =>
          route ? (
            <>
              {routes.length > 1 && (
                <RouteTabs
                  routes={routes}
                  value={route.id}
                  onChange={selectRoute}
                />
              )}
              {scanPanel.isOpen && (
                <StopScanner routes={routes} onOpenStop={openScannedStop} />
              )}
              <VisitList
                key={route.id}
                route={route}
                selection={selection}
                estimate={estimates.get(route.id)}
                isMapOpen={mapPanel.isOpen}
                onRefresh={query.refetch}
              />
            </>
          ) : (
            <EmptyState
              icon="truck-outline"
              title={t('myRoute.emptyTitle')}
              message={t('myRoute.emptyMessage')}
              action={{
                label: t('myRoute.refresh'),
                icon: 'refresh',
                isBusy: query.isFetching,
                onPress: () => void query.refetch(),
              }}>
              <HeldCashBadge />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
