import {
  useNavigation,
  useRoute,
  type NavigationProp,
} from '@react-navigation/native';
import {
  routeBoardEndpoints,
  SHIPMENT_TYPES,
  sumBy,
  type BoardZone,
  type ShipmentType,
} from '@tramo/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiQuery} from '@/shared/api/queryHooks';
import type {RouteFilter} from '@/shared/navigation/routeParams';
import type {DrawerParams, ScreenProps} from '@/shared/navigation/screens';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {Tabs} from '@/shared/ui/Tabs';
import {useBoardSelection} from '../model/useBoardSelection';
import {CreateRouteFooter} from './CreateRouteFooter';
import {RouteFilterBar} from './RouteFilterBar';
import {RouteList} from './RouteList';
import {ZoneList} from './ZoneList';

export function RoutesBoardScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<NavigationProp<DrawerParams, 'Routes'>>();
  const {params} = useRoute<ScreenProps<'Routes'>['route']>();
  const [type, setType] = useState<ShipmentType>('delivery');
  const query = useApiQuery(routeBoardEndpoints.get, {query: {}});
  // A route holds one type, so each tab has its own selection.
  const selections = {
    delivery: useBoardSelection(),
    pickup: useBoardSelection(),
  };
  const selection = selections[type];
  const routeFilter = params?.routeFilter;

  function getZones(zoneType: ShipmentType): BoardZone[] {
    return query.data?.zones.filter(zone => zone.type === zoneType) ?? [];
  }

  function showRoutes(nextFilter: RouteFilter): void {
    navigation.setParams({routeFilter: nextFilter});
  }

  function showZones(nextType: ShipmentType): void {
    setType(nextType);
    navigation.setParams({routeFilter: undefined});
  }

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
