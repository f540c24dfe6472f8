import type {ExpiredData, RetentionPreview} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {Badge} from '@/shared/ui/Badge';
import {RowCard} from '@/shared/ui/Card';
import {ListRow} from '@/shared/ui/ListRow';

interface ExpiredDataRowProps extends ExpiredData {
  title: string;
  countLabel: string;
}

function ExpiredDataRow({
  title,
  countLabel,
  cutoffDate,
  expiredCount,
  oldestDate,
}: ExpiredDataRowProps): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  if (oldestDate === null) {
    return <ListRow title={title} subtitle={t('retention.nothingStored')} />;
  }
  if (expiredCount === 0) {
    return (
      <ListRow
        title={title}
        subtitle={t('retention.nothingExpired', {date: formatDate(oldestDate)})}
      />
    );
  }
  return (
    <ListRow
      title={title}
      subtitle={t('retention.expired', {
        firstDate: formatDate(oldestDate),
        cutoffDate: formatDate(cutoffDate),
      })}
      trailing={<Badge tone="danger" label={countLabel} />}
    />
  );
}

export function ExpiredDataCard({
  media,
  recipients,
}: RetentionPreview): ReactElement {
  const {t} = useTranslation();
  return (
    <RowCard>
      {media && (
        <ExpiredDataRow
          {...media}
          title={t('retention.media')}
          countLabel={t('retention.mediaCount', {count: media.expiredCount})}
        />
      )}
      {recipients && (
        <ExpiredDataRow
          {...recipients}
          title={t('retention.recipients')}
          countLabel={t('counts.shipments', {count: recipients.expiredCount})}
        />
      )}
    </RowCard>
  );
}
