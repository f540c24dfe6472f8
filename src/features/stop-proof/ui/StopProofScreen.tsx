import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAssignedRoutes} from '@/entities/assigned-route/model/useAssignedRoutes';
import type {ScreenProps} from '@/shared/navigation/screens';
import {EmptyState} from '@/shared/ui/EmptyState';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {DeliveryProofForm} from './DeliveryProofForm';

export function StopProofScreen({
  route: {params},
}: ScreenProps<'StopProof'>): ReactElement {
  const {t} = useTranslation();
  const query = useAssignedRoutes();
  const stop = query.data
    ?.flatMap(route => route.stops)
    .find(({id}) => id === params.stopId);

  if (stop) {
    return <DeliveryProofForm stop={stop} />;
  }
  return (
    <Screen title={t('stopProof.title')}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="map-marker-off"
            title={t('common.loadFailed')}
            message={t('errors.stop_not_open')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
