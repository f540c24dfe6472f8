import type {Dashboard, RoadStatus} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useRecentTimeFormatter} from '@/entities/company/model/useRecentTimeFormatter';
import {DepotMap} from '@/entities/route/ui/DepotMap';
import type {Tone} from '@/shared/theme/palettes';
import {usePalette} from '@/shared/theme/themeHooks';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {listVanPositions} from '../model/roadRoutes';
import {useDashboard} from '../model/useDashboard';
import {useDashboardLinks} from '../model/useDashboardLinks';
import {VanLabel} from './VanLabel';

function getStatusTone({lateStopCount, silentMinutes}: RoadStatus): Tone {
  if (lateStopCount > 0) {
    return 'danger';
  }
  return silentMinutes > 0 ? 'warning' : 'brand';
}

function FleetMap({dashboard}: {dashboard: Dashboard}): ReactElement {
  const {t} = useTranslation();
  const {colorScheme} = usePalette();
  const {openRoute} = useDashboardLinks();
  const formatRecentTime = useRecentTimeFormatter();
  const positions = listVanPositions(dashboard);

  return (
    <DepotMap
      label={t('dashboard.map')}
      points={positions.map(position => position.point)}>
      {map =>
        positions.map(({route, point, at}) => {
          const [firstName = ''] = route.driverName.split(' ');
          const time = formatRecentTime(at);
          const tone = getStatusTone(route);
          return (
            <map.Marker
              key={[route.id, firstName, time, tone, colorScheme].join()}
              point={point}
              zIndex={1}
              accessibilityLabel={route.driverName}
              onPress={() => openRoute(route.id)}>
              <VanLabel name={firstName} time={time} tone={tone} />
            </map.Marker>
          );
        })
      }
    </DepotMap>
  );
}

export function FleetMapScreen(): ReactElement {
  const {t} = useTranslation();
  const {query} = useDashboard();
  return (
    <Screen
      title={t('dashboard.onTheRoad')}
      subtitle={t('dashboard.mapCaption')}>
      <QueryView query={query}>
        {dashboard => <FleetMap dashboard={dashboard} />}
      </QueryView>
    </Screen>
  );
}
