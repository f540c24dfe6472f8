import type {Route} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {countStops} from '@/entities/assigned-route/model/visits';
import {Tabs} from '@/shared/ui/Tabs';

interface RouteTabsProps {
  routes: Route[];
  value: string;
  onChange: (routeId: string) => void;
}

export function RouteTabs({
  routes,
  ...tabsProps
}: RouteTabsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Tabs
      {...tabsProps}
      tabs={routes.map(route => ({
        value: route.id,
        label: t('route.number', {number: route.number}),
        count: countStops(route, 'pending') + route.depotStopCount,
      }))}
    />
  );
}
