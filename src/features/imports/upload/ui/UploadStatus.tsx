import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {isTransientError} from '@/shared/api/ApiError';
import {translateError} from '@/shared/i18n/translateError';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import type {ImportUpload} from '../model/useImportUpload';

export function UploadStatus({
  upload,
}: {
  upload: ImportUpload;
}): ReactElement | null {
  const {t} = useTranslation();
  const {fileName, uploadedFraction, error} = upload;

  if (upload.isUploading) {
    const percent = Math.floor(uploadedFraction * 100);
    const message =
      uploadedFraction < 1
        ? t('import.uploading', {percent})
        : t('import.reading');
    return (
      <Banner
        tone="brand"
        icon="file-upload-outline"
        title={fileName}
        message={message}>
        <ProgressBar label={message} value={percent} max={100} />
      </Banner>
    );
  }
  if (error) {
    return (
      <Banner
        tone="danger"
        icon="file-alert-outline"
        title={fileName}
        message={translateError(t, error)}>
        {isTransientError(error) && (
          <Button
            variant="outline"
            icon="refresh"
            label={t('common.retry')}
            onPress={upload.retryUpload}
          />
        )}
      </Banner>
    );
  }
  return null;
}
