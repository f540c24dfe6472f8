import type {Route} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CallButton} from '@/entities/phone/ui/CallButton';
import {formatNumberRanges} from '@/shared/lib/formatNumberRanges';
import {Banner} from '@/shared/ui/Banner';
import {useUnseenStopNumbers} from '../model/useUnseenStopNumbers';

export function UnseenChangesBanner({route}: {route: Route}): ReactElement {
  const {t} = useTranslation();
  const stopNumbers = useUnseenStopNumbers(route.id);
  const message = t('notification.unseenStops', {
    name: route.driverName,
    count: stopNumbers.length,
    numbers: formatNumberRanges(stopNumbers),
  });

  return (
    <Banner
      tone="warning"
      icon="bell-ring-outline"
      title={t('notification.unseen', {count: route.unseenNotificationCount})}
      message={stopNumbers.length > 0 ? message : undefined}
      trailing={<CallButton variant="outline" phone={route.driverPhone} />}
    />
  );
}
