import type {Stop} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/shared/ui/AppText';

/** Says that the driver whom the stop was transferred from had already been there. */
export function EarlierVisitNotice({stop}: {stop: Stop}): ReactElement | null {
  const {t} = useTranslation();
  if (!stop.earlierVisit) {
    return null;
  }
  const {driverName, reason, isInReview} = stop.earlierVisit;
  return (
    <AppText size="small" weight="medium" color="warning">
      {isInReview
        ? t('earlierVisit.inReview', {driverName})
        : t('earlierVisit.failed', {driverName, reason})}
    </AppText>
  );
}
