import type {RouteSummary} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '@/shared/ui/Badge';

export function UnseenChangesBadge({
  route,
}: {
  route: RouteSummary;
}): ReactElement | null {
  const {t} = useTranslation();
  return route.unseenNotificationCount === 0 ? null : (
    <Badge
      tone="warning"
      icon="bell-ring-outline"
      label={t('notification.notSeen')}
    />
  );
}
