import {sumBy, type Dashboard} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {FigureCard} from '@/shared/ui/FigureCard';
import {getDeliveryProgress} from '../model/getDeliveryProgress';
import {useDashboardLinks} from '../model/useDashboardLinks';

export function DayProgressCard({
  dashboard,
}: {
  dashboard: Dashboard;
}): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const {openShipments} = useDashboardLinks();
  const {delivered, failed, total} = getDeliveryProgress(dashboard);
  const lateStopCount = sumBy(
    dashboard.roadStatuses,
    status => status.lateStopCount,
  );
  const lateFigure = {
    value: formatNumber(lateStopCount),
    label: t('dashboard.runningLate'),
    color: 'danger',
  } as const;

  return (
    <FigureCard
      figures={[
        {
          value: formatNumber(delivered),
          label: t('dashboard.deliveredOfTotal', {
            count: total,
          }),
          onPress: () => openShipments('delivered'),
        },
        {
          value: formatNumber(failed),
          label: t('dashboard.failed', {count: failed}),
        },
        ...(lateStopCount > 0 ? [lateFigure] : []),
      ]}
    />
  );
}
