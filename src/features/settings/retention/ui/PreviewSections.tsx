import type {RetentionPreview} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Banner} from '@/shared/ui/Banner';
import {RowCard} from '@/shared/ui/Card';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';
import {ExpiredDataCard} from './ExpiredDataCard';

export function PreviewSections({
  media,
  recipients,
}: RetentionPreview): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  if (!media && !recipients) {
    return (
      <Banner
        tone="brand"
        icon="archive-outline"
        title={t('retention.keepsAllTitle')}
        message={t('retention.keepsAllMessage')}
      />
    );
  }
  const firstShipments = recipients?.firstShipments ?? [];

  return (
    <>
      <Section title={t('retention.firstTitle')}>
        <ExpiredDataCard media={media} recipients={recipients} />
      </Section>
      {firstShipments.length > 0 && (
        <Section title={t('retention.oldestShipments')}>
          <RowCard>
            {firstShipments.map(shipment => (
              <ListRow
                key={shipment.id}
                title={getShipmentTitle(shipment)}
                subtitle={shipment.trackingCode}
                trailing={formatDate(shipment.finishedOn)}
              />
            ))}
          </RowCard>
        </Section>
      )}
    </>
  );
}
