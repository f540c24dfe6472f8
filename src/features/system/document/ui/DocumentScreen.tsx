import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/shared/navigation/screens';
import {useDevice} from '@/shared/services/AppServices';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Column, Row} from '@/shared/ui/layout';
import {Screen} from '@/shared/ui/Screen';
import {useDocumentActions} from '../model/useDocumentActions';

/** Shows a PDF that `downloadFile` saved. */
export function DocumentScreen({route}: ScreenProps<'Document'>): ReactElement {
  const {t} = useTranslation();
  const {title, subtitle, file} = route.params;
  const {PdfViewer} = useDevice();
  const [hasFailed, setHasFailed] = useState(false);
  const actions = useDocumentActions(file);

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={
        <Row align="stretch">
          <Button
            fill
            variant="outline"
            icon="printer-outline"
            label={t('common.print')}
            isBusy={actions.isPrinting}
            onPress={actions.printDocument}
          />
          <Button
            fill
            icon="share-variant"
            label={t('common.share')}
            isBusy={actions.isSharing}
            onPress={actions.shareDocument}
          />
        </Row>
      }>
      <Column fill>
        {hasFailed ? (
          <EmptyState
            icon="file-alert-outline"
            title={t('common.loadFailed')}
            message={t('common.documentFailed')}
          />
        ) : (
          <PdfViewer uri={file.uri} onError={() => setHasFailed(true)} />
        )}
      </Column>
    </Screen>
  );
}
