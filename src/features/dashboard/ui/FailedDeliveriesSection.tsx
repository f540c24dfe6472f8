import type {FailedDelivery} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {RowCard} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';

export function FailedDeliveriesSection({
  failures,
}: {
  failures: FailedDelivery[];
}): ReactElement | null {
  const {t} = useTranslation();
  const {formatTime} = useFormatters();
  if (failures.length === 0) {
    return null;
  }

  return (
    <Section
      title={t('dashboard.failedDeliveries')}
      detail={t('dashboard.countToday', {total: failures.length})}>
      <RowCard>
        {failures.map(failure => (
          <ListRow
            key={failure.shipmentId}
            leading={<Icon name="alert-circle" color="danger" />}
            title={getShipmentTitle(failure)}
            subtitle={joinDetails(failure.reason, failure.driverName)}
            trailing={formatTime(failure.at)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
