import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ClientField} from '@/entities/party/ui/PartyFields';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {useImportUpload} from '../model/useImportUpload';

export function ImportScreen(): ReactElement {
  const {t} = useTranslation();
  const {clientId, setClientId, chooseFile, isUploading} = useImportUpload();

  return (
    <Screen
      title={t('import.title')}
      footer={
        <Button
          icon="file-upload-outline"
          label={t('import.chooseFile')}
          disabled={!clientId}
          isBusy={isUploading}
          onPress={chooseFile}
        />
      }>
      <ScrollBody>
        <ClientField
          placeholder={t('import.chooseClient')}
          value={clientId}
          onChange={setClientId}
        />
        <Banner
          tone="brand"
          icon="file-check-outline"
          title={t('import.explanationTitle')}
          message={t('import.explanation')}
        />
      </ScrollBody>
    </Screen>
  );
}
