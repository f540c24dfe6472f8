import type {DriverNotification} from '@tramo/domain';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {describeNotification} from '@/shared/notifications/describeNotification';
import {Banner} from '@/shared/ui/Banner';

interface NotificationBannerProps {
  notification: DriverNotification;
  flush?: boolean;
  trailing?: ReactNode;
}

export function NotificationBanner({
  notification,
  ...bannerProps
}: NotificationBannerProps): ReactElement {
  const {t} = useTranslation();
  const {title, body} = describeNotification(t, notification);
  return (
    <Banner
      {...bannerProps}
      tone={notification.type === 'proof_accepted' ? 'success' : 'warning'}
      icon="bell-ring-outline"
      title={title}
      message={body}
    />
  );
}
