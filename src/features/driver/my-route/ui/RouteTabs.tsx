import type {Route} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {joinDetails} from '@/shared/lib/joinDetails';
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
      tabs={routes.map(({id, number, type}) => ({
        value: id,
        label: joinDetails(
          t('route.number', {number}),
          t(`shipmentType.${type}`),
        ),
      }))}
    />
  );
}
