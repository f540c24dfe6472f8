import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import type {ScreenProps} from '@/shared/navigation/screens';
import {Button} from '@/shared/ui/Button';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {IconButton} from '@/shared/ui/IconButton';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {useImportReview} from '../model/useImportReview';
import {ImportRowList} from './ImportRowList';

export function ImportReviewScreen({
  route,
}: ScreenProps<'ImportReview'>): ReactElement {
  const {t} = useTranslation();
  const {query, saveImport, isSaving, discardImport, isDiscarding} =
    useImportReview(route.params.batchId);
  const discardSheet = useDisclosure();
  const batch = query.data;
  const hasErrors = Boolean(batch?.errors.length);

  return (
    <Screen
      title={t('importReview.title')}
      subtitle={joinDetails(batch?.clientName, batch?.fileName)}
      headerRight={
        <IconButton
          variant="header"
          icon="trash-can-outline"
          label={t('importReview.discard')}
          onPress={discardSheet.open}
        />
      }
      footer={
        batch && (
          <>
            {hasErrors && (
              <Button
                variant="soft"
                icon="debug-step-over"
                label={t('importReview.skipInvalid')}
                disabled={batch.validRowCount === 0}
                isBusy={isSaving}
                onPress={() => saveImport({skipInvalid: true})}
              />
            )}
            <Button
              icon={hasErrors ? 'lock-outline' : 'check'}
              label={t('importReview.saveValid')}
              disabled={hasErrors}
              isBusy={isSaving && !hasErrors}
              onPress={() => saveImport({skipInvalid: false})}
            />
          </>
        )
      }>
      <QueryView query={query}>
        {loadedBatch => <ImportRowList batch={loadedBatch} />}
      </QueryView>
      <ConfirmSheet
        isOpen={discardSheet.isOpen}
        onClose={discardSheet.close}
        title={t('importReview.discard')}
        message={t('importReview.discardMessage')}
        confirmButton={{
          variant: 'danger',
          label: t('importReview.discard'),
          isBusy: isDiscarding,
          onPress: discardImport,
        }}
      />
    </Screen>
  );
}
