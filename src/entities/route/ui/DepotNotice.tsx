import type {Route} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '@/shared/navigation/screens';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';

/** Leads to the load scans of the deliveries that were added after dispatch. */
export function DepotNotice({route}: {route: Route}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  if (route.state !== 'dispatched' || route.depotStopCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="brand"
      icon="warehouse"
      title={t('depotNotice.title', {count: route.depotStopCount})}
      trailing={
        <Button
          variant="outline"
          icon="barcode-scan"
          label={t('depotNotice.load')}
          onPress={() => navigation.navigate('LoadAudit', {routeId: route.id})}
        />
      }
    />
  );
}
