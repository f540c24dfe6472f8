import type {OpenUpload} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {RowCard} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';
import {useDashboardLinks} from '../model/useDashboardLinks';

const MAX_LISTED_UPLOAD_COUNT = 3;

export function OpenUploadsSection({
  uploads,
}: {
  uploads: OpenUpload[];
}): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {openImport, openUpload} = useDashboardLinks();

  return (
    <Section
      title={t('clientUploads.title')}
      detail={t('clientUploads.count', {count: uploads.length})}
      onDetailPress={openImport}>
      <RowCard>
        {uploads.slice(0, MAX_LISTED_UPLOAD_COUNT).map(upload => (
          <ListRow
            key={upload.id}
            leading={<Icon name="file-upload-outline" color="brand" />}
            title={joinDetails(upload.clientName, upload.fileName)}
            subtitle={joinDetails(
              t('importValidation.rows', {count: upload.rows}),
              formatDateTime(upload.createdAt),
            )}
            trailing={<Icon name="chevron-right" />}
            onPress={() => openUpload(upload)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
