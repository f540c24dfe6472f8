import {isResentRow, type ImportBatch} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ShipmentPinsBanner} from '@/entities/location/ui/DoubtfulPinsBanner';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {joinDetails} from '@/shared/lib/joinDetails';
import {Banner} from '@/shared/ui/Banner';
import {ListRow} from '@/shared/ui/ListRow';
import {Section} from '@/shared/ui/Section';
import {CardList} from '@/shared/ui/VirtualList';
import {
  describeErrorLimit,
  getErrorTitle,
  translateRowError,
} from '../model/rowErrors';
import {ImportCountsCard} from './ImportCountsCard';
import {ResentRowsBanner} from './ResentRowsBanner';
import {SavedImportActions} from './SavedImportActions';

/** Shows a saved or discarded batch, with the rows that its client must send again. */
export function FinishedImport({batch}: {batch: ImportBatch}): ReactElement {
  const {t} = useTranslation();
  const {unitSystem} = useFormatters();
  const errors = batch.errors.filter(error => !isResentRow(error));
  return (
    <CardList
      items={errors}
      getKey={error => getErrorTitle(t, error, unitSystem)}
      renderItem={error => (
        <ListRow
          title={getErrorTitle(t, error, unitSystem)}
          subtitle={joinDetails(
            error.recipientName,
            error.value,
            translateRowError(t, error),
          )}
        />
      )}
      header={
        <>
          {batch.state === 'saved' ? (
            <Banner
              tone="success"
              icon="check-circle"
              title={t('importValidation.saved', {count: batch.savedCount})}
            />
          ) : (
            <Banner
              tone="neutral"
              icon="trash-can-outline"
              title={t('importValidation.discarded')}
            />
          )}
          {batch.undoneCount > 0 && (
            <Banner
              tone="warning"
              icon="undo-variant"
              title={t('savedImport.undoneCount', {count: batch.undoneCount})}
            />
          )}
          {batch.state === 'saved' && (
            <>
              <ShipmentPinsBanner filter={{importId: batch.id}} />
              <ImportCountsCard batch={batch} />
              <SavedImportActions batch={batch} />
            </>
          )}
          <ResentRowsBanner batch={batch} />
          {errors.length > 0 && (
            <Section
              title={t('importValidation.skippedRows')}
              detail={describeErrorLimit(t, batch)}
            />
          )}
        </>
      }
    />
  );
}
