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
import {useImportReview, type ImportReview} from '../model/useImportReview';
import {FinishedImport} from './FinishedImport';
import {ImportRowList} from './ImportRowList';

function SaveButtons({
  batch,
  review,
}: {
  batch: ImportBatch;
  review: ImportReview;
}): ReactElement {
  const {t} = useTranslation();
  const {saveImport, isSaving, isUpdatingOptions} = review;
  const hasErrors = batch.errors.length > 0;
  return (
    <>
      {hasErrors && (
        <Button
          variant="soft"
          icon="debug-step-over"
          label={t('importReview.skipInvalid')}
          disabled={batch.validRowCount === 0 || isUpdatingOptions}
          isBusy={isSaving}
          onPress={() => saveImport({skipInvalid: true})}
        />
      )}
      <Button
        icon={hasErrors ? 'lock-outline' : 'check'}
        label={t('importReview.saveValid')}
        disabled={hasErrors || isUpdatingOptions}
        isBusy={isSaving && !hasErrors}
        onPress={() => saveImport({skipInvalid: false})}
      />
    </>
  );
}

export function ImportReviewScreen({
  route,
}: ScreenProps<'ImportReview'>): ReactElement {
  const {t} = useTranslation();
  const review = useImportReview(route.params.batchId);
  const discardSheet = useDisclosure();
  // On a small phone, the keyboard and two buttons would leave no room for the row in edit.
  const isKeyboardVisible = useIsKeyboardVisible();
  const batch = review.query.data;
  const isInReview = batch?.state === 'review';

  return (
    <Screen
      title={t('importReview.title')}
      subtitle={joinDetails(
        batch?.clientName,
        batch?.fileName,
        batch?.sheetName,
      )}
      headerRight={
        isInReview && (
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
              label={t('importReview.discard')}
              onPress={discardSheet.open}
            />
          </>
        )
      }
      footer={
        isInReview &&
        !isKeyboardVisible && <SaveButtons batch={batch} review={review} />
      }>
      <QueryView query={review.query}>
        {loadedBatch =>
          isInReview ? (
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
        title={t('importReview.discard')}
        message={t('importReview.discardMessage')}
        confirmButton={{
          variant: 'danger',
          label: t('importReview.discard'),
          isBusy: review.isDiscarding,
          onPress: review.discardImport,
        }}
      />
    </Screen>
  );
}
