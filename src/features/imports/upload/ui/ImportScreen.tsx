import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ClientField} from '@/entities/party/ui/PartyFields';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {OptionSheet} from '@/shared/ui/OptionSheet';
import {PagedList} from '@/shared/ui/PagedList';
import {Screen} from '@/shared/ui/Screen';
import {Section} from '@/shared/ui/Section';
import {useImportBatches} from '../model/useImportBatches';
import {useImportUpload} from '../model/useImportUpload';
import {useTemplateSharing} from '../model/useTemplateSharing';
import {ImportBatchRow} from './ImportBatchRow';
import {UploadStatus} from './UploadStatus';

export function ImportScreen(): ReactElement {
  const {t} = useTranslation();
  const upload = useImportUpload();
  const {shareTemplate, isSharing} = useTemplateSharing();
  const batchesQuery = useImportBatches();

  return (
    <Screen
      title={t('import.title')}
      footer={
        <>
          <UploadStatus upload={upload} />
          <Button
            icon="file-upload-outline"
            label={t('import.chooseFile')}
            disabled={!upload.clientId}
            isBusy={upload.isUploading}
            onPress={upload.chooseFile}
          />
        </>
      }>
      <PagedList
        query={batchesQuery}
        renderItem={batch => <ImportBatchRow batch={batch} />}
        header={
          <>
            <ClientField
              hint={t('import.explanation')}
              value={upload.clientId}
              onChange={upload.chooseClient}
            />
            <Button
              variant="outline"
              icon="share-variant"
              label={t('import.shareTemplate')}
              isBusy={isSharing}
              onPress={shareTemplate}
            />
            <Section title={t('import.recent')} />
          </>
        }
        emptyState={
          <EmptyState
            icon="file-table-outline"
            title={t('import.emptyTitle')}
            message={t('import.emptyMessage')}
          />
        }
      />
      <OptionSheet
        isOpen={upload.sheetChoice.isOpen}
        onClose={upload.sheetChoice.close}
        title={t('import.chooseSheet')}
        message={t('errors.file_several_sheets')}
        options={upload.sheetNames.map(name => ({value: name, label: name}))}
        value={null}
        onChange={upload.chooseSheet}
      />
    </Screen>
  );
}
