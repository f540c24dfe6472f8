import {SHIPMENT_TYPES, sumBy, type ShipmentType} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {Tabs} from '@/shared/ui/Tabs';
import {useRoutesBoard} from '../model/useRoutesBoard';
import {CreateRouteFooter} from './CreateRouteFooter';
import {RouteFilterBar} from './RouteFilterBar';
import {RouteList} from './RouteList';
import {ZoneList} from './ZoneList';

export function RoutesBoardScreen(): ReactElement {
  const {t} = useTranslation();
  const {
    query,
    type,
    selection,
    date,
    setDate,
    routeFilter,
    getZones,
    showRoutes,
    showZones,
  } = useRoutesBoard();

  return (
    <Screen
      title={t('menu.Routes')}
      footer={
        !routeFilter &&
        selection.shipments.length > 0 && (
          <CreateRouteFooter
            key={type}
            type={type}
            zones={getZones(type)}
            selection={selection}
            date={date}
            onDateChange={setDate}
          />
        )
      }>
      <Tabs<ShipmentType | 'routes'>
        tabs={[
          ...SHIPMENT_TYPES.map(value => ({
            value,
            label: t(`routesBoard.tabs.${value}`),
            count:
              query.data && sumBy(getZones(value), zone => zone.shipmentCount),
          })),
          {value: 'routes', label: t('routesBoard.tabs.routes')},
        ]}
        value={routeFilter ? 'routes' : type}
        onChange={tab => (tab === 'routes' ? showRoutes({}) : showZones(tab))}
      />
      {routeFilter ? (
        <>
          <RouteFilterBar filter={routeFilter} onChange={showRoutes} />
          <RouteList
            filter={routeFilter}
            onCreateRoute={() => showZones('delivery')}
          />
        </>
      ) : (
        <QueryView query={query}>
          {({returnedCount}) => (
            <ZoneList
              key={type}
              type={type}
              zones={getZones(type)}
              returnedCount={type === 'delivery' ? returnedCount : 0}
              selection={selection}
              onRefresh={query.refetch}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
