import type {ImportBatch} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useIsKeyboardVisible} from '@/shared/lib/useIsKeyboardVisible';
import type {ScreenProps} from '@/shared/navigation/screens';
import {Button} from '@/shared/ui/Button';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {DiscardGuard} from '@/shared/ui/DiscardGuard';
import {IconButton} from '@/shared/ui/IconButton';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {
  useImportValidation,
  type ImportValidation,
} from '../model/useImportValidation';
import {FinishedImport} from './FinishedImport';
import {ImportRowList} from './ImportRowList';

function SaveButtons({
  batch,
  review,
}: {
  batch: ImportBatch;
  review: ImportValidation;
}): ReactElement {
  const {t} = useTranslation();
  const {saveImport, isSaving, isUpdatingOptions} = review;
  const hasErrors = batch.errors.length > 0;
  if (batch.needsColumnCheck) {
    return (
      <Button
        icon="table-question"
        label={t('columnCheck.title')}
        onPress={review.openColumns}
      />
    );
  }
  return (
    <>
      {hasErrors && (
        <Button
          variant="soft"
          icon="debug-step-over"
          label={t('importValidation.skipInvalid')}
          disabled={batch.validRowCount === 0 || isUpdatingOptions}
          isBusy={isSaving}
          onPress={() => saveImport({skipInvalid: true})}
        />
      )}
      <Button
        icon={hasErrors ? 'lock-outline' : 'check'}
        label={t('importValidation.saveValid')}
        disabled={hasErrors || batch.validRowCount === 0 || isUpdatingOptions}
        isBusy={isSaving && !hasErrors}
        onPress={() => saveImport({skipInvalid: false})}
      />
    </>
  );
}

export function ImportValidationScreen({
  route,
}: ScreenProps<'ImportValidation'>): ReactElement {
  const {t} = useTranslation();
  const review = useImportValidation(route.params.batchId);
  const discardSheet = useDisclosure();
  // On a small phone, the keyboard and two buttons would leave no room for the row in edit.
  const isKeyboardVisible = useIsKeyboardVisible();
  const batch = review.query.data;
  const isBatchOpen = batch?.state === 'review';

  return (
    <Screen
      title={t('importValidation.title')}
      subtitle={joinDetails(
        batch?.clientName,
        batch?.fileName,
        batch?.sheetName,
      )}
      headerRight={
        isBatchOpen && (
          <>
            <IconButton
              variant="header"
              icon="table-edit"
              label={t('importColumns.title')}
              onPress={review.openColumns}
            />
            <IconButton
              variant="header"
              icon="trash-can-outline"
              label={t('importValidation.discard')}
              onPress={discardSheet.open}
            />
          </>
        )
      }
      footer={
        isBatchOpen &&
        !isKeyboardVisible && <SaveButtons batch={batch} review={review} />
      }>
      <QueryView query={review.query}>
        {loadedBatch =>
          isBatchOpen ? (
            <ImportRowList batch={loadedBatch} review={review} />
          ) : (
            <FinishedImport batch={loadedBatch} />
          )
        }
      </QueryView>
      <DiscardGuard
        isDirty={review.corrections.hasDrafts}
        isSaving={review.isSaving || review.isDiscarding}
      />
      <ConfirmSheet
        isOpen={discardSheet.isOpen}
        onClose={discardSheet.close}
        title={t('importValidation.discard')}
        message={t('importValidation.discardMessage')}
        confirmButton={{
          variant: 'danger',
          label: t('importValidation.discard'),
          isBusy: review.isDiscarding,
          onPress: review.discardImport,
        }}
      />
    </Screen>
  );
}
