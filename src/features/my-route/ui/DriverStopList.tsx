import {getPendingStops, type Route} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useQueuedProofs} from '@/entities/assigned-route/model/useAssignedRoutes';
import {translateErrorCode} from '@/shared/i18n/translateError';
import {Badge} from '@/shared/ui/Badge';
import {Banner} from '@/shared/ui/Banner';
import {Column} from '@/shared/ui/layout';
import {ListRow} from '@/shared/ui/ListRow';
import {Metric} from '@/shared/ui/Metric';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {Section} from '@/shared/ui/Section';
import type {RefreshHandler} from '@/shared/ui/useRefreshControl';
import {CardList} from '@/shared/ui/VirtualList';
import {useStopActions} from '../model/useStopActions';
import {NextStopCard} from './NextStopCard';

export function DriverStopList({
  route,
  onRefresh,
}: {
  route: Route;
  onRefresh: RefreshHandler;
}): ReactElement {
  const {t} = useTranslation();
  const {openProof} = useStopActions();
  const queuedProofs = useQueuedProofs();
  const [nextStop, ...laterStops] = getPendingStops(route);
  const doneCount = route.stops.filter(stop => stop.state === 'done').length;
  const failedCount = route.stops.filter(
    stop => stop.state === 'failed',
  ).length;

  return (
    <CardList
      items={laterStops}
      getKey={stop => stop.id}
      onRefresh={onRefresh}
      header={
        <>
          {queuedProofs.map(
            ({fields, refusal}) =>
              refusal && (
                <Banner
                  key={fields.id}
                  tone="danger"
                  icon="alert-circle"
                  title={t('myRoute.needsAttention')}
                  message={translateErrorCode(t, refusal)}
                />
              ),
          )}
          <Column gap="sm">
            <Metric
              value={doneCount + failedCount}
              label={t('myRoute.progress', {count: route.stopCount})}
            />
            <ProgressBar
              label={t('menu.MyRoute')}
              tone="success"
              value={doneCount}
              failedValue={failedCount}
              max={route.stopCount}
            />
          </Column>
          {nextStop ? (
            <NextStopCard stop={nextStop} />
          ) : (
            <Banner
              tone="success"
              icon="flag-checkered"
              title={t('myRoute.finishedTitle')}
              message={t('myRoute.finishedMessage')}
            />
          )}
          {laterStops.length > 0 && (
            <Section
              title={t('myRoute.laterStops')}
              detail={t('counts.stops', {count: laterStops.length})}
            />
          )}
        </>
      }
      renderItem={stop => (
        <ListRow
          leading={<Badge tone="brand" label={String(stop.seq)} />}
          title={stop.shipment.addressText}
          subtitle={stop.shipment.recipientName}
          trailing={t('counts.boxes', {count: stop.shipment.boxCount})}
          onPress={() => openProof(stop)}
        />
      )}
    />
  );
}
