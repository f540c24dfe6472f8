import type {Route} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {buildCallUrl} from '@/entities/assigned-route/model/visitLinks';
import {formatNumberRanges} from '@/shared/lib/formatNumberRanges';
import {useUrlOpener} from '@/shared/services/useUrlOpener';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {useUnseenStopNumbers} from '../model/useUnseenStopNumbers';

export function UnseenChangesBanner({route}: {route: Route}): ReactElement {
  const {t} = useTranslation();
  const openUrl = useUrlOpener();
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
      trailing={
        route.driverPhone !== '' && (
          <Button
            variant="outline"
            icon="phone"
            label={t('common.call')}
            onPress={() => openUrl(buildCallUrl(route.driverPhone))}
          />
        )
      }
    />
  );
}
