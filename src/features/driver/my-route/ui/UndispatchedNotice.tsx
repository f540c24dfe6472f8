import {countUnloadedBoxes, hasDeliveries, type Route} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '@/shared/navigation/screens';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Metric} from '@/shared/ui/Metric';
import {ProgressBar} from '@/shared/ui/ProgressBar';

export function UndispatchedNotice({route}: {route: Route}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const loadedLabel = t('myRoute.loadedBoxes', {count: route.totalBoxCount});

  return (
    <>
      <Banner
        tone="brand"
        icon="clock-outline"
        title={t('myRoute.undispatchedTitle')}
        message={t(
          countUnloadedBoxes(route) > 0
            ? 'myRoute.loadMessage'
            : 'myRoute.undispatchedMessage',
        )}
      />
      {hasDeliveries(route) && (
        <Card>
          <Metric value={route.loadedBoxCount} label={loadedLabel} />
          <ProgressBar
            label={loadedLabel}
            value={route.loadedBoxCount}
            max={route.totalBoxCount}
          />
          <Button
            icon="barcode-scan"
            label={t('loadAudit.title')}
            onPress={() =>
              navigation.navigate('LoadAudit', {routeId: route.id})
            }
          />
        </Card>
      )}
    </>
  );
}
