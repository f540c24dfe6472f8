import type {ImportBatch, ImportError} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {joinDetails} from '@/shared/lib/joinDetails';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Card, RowCard} from '@/shared/ui/Card';
import {FieldError} from '@/shared/ui/Field';
import {Row} from '@/shared/ui/layout';
import {ListRow} from '@/shared/ui/ListRow';
import {Metric} from '@/shared/ui/Metric';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {Section} from '@/shared/ui/Section';
import {VirtualList} from '@/shared/ui/VirtualList';

function ImportCountsCard({
  batch: {rows, validRowCount},
}: {
  batch: ImportBatch;
}): ReactElement {
  const {t} = useTranslation();
  const invalidRowCount = rows - validRowCount;
  return (
    <Card>
      <Row align="baseline">
        <Row gap="lg" fill wrap>
          <Metric
            size="total"
            color="success"
            value={validRowCount}
            label={t('importReview.valid', {count: validRowCount})}
          />
          {invalidRowCount > 0 && (
            <Metric
              size="total"
              color="danger"
              value={invalidRowCount}
              label={t('importReview.invalid', {count: invalidRowCount})}
            />
          )}
        </Row>
        <AppText size="small" color="muted">
          {t('importReview.rows', {count: rows})}
        </AppText>
      </Row>
      <ProgressBar
        label={t('importReview.validRows')}
        tone="success"
        value={validRowCount}
        failedValue={invalidRowCount}
        max={rows}
      />
    </Card>
  );
}

function ImportErrorCard({
  error: {row, field, code, value, limit, firstRow},
}: {
  error: ImportError;
}): ReactElement {
  const {t} = useTranslation();
  const isDuplicate =
    code === 'duplicate_in_file' || code === 'already_imported';
  return (
    <Card style={styles.errorCard}>
      <AppText weight="bold">
        {joinDetails(t('importReview.row', {row}), t(`shipmentField.${field}`))}
      </AppText>
      {value ? <AppText numberOfLines={2}>{value}</AppText> : null}
      <FieldError
        message={
          isDuplicate
            ? t(`importReview.rowErrors.${code}`, {firstRow})
            : t(`validation.${code}`, {limit})
        }
      />
    </Card>
  );
}

export function ImportRowList({batch}: {batch: ImportBatch}): ReactElement {
  const {t} = useTranslation();
  return (
    <VirtualList
      items={batch.errors}
      getKey={({row, field}) => `${row}-${field}`}
      renderItem={error => <ImportErrorCard error={error} />}
      header={
        <>
          <ImportCountsCard batch={batch} />
          {batch.errors.length > 0 && (
            <Section
              title={t('importReview.invalidRows')}
              detail={t('importReview.nothingSaved')}
            />
          )}
        </>
      }
      footer={
        batch.validRowCount > 0 && (
          <Section
            title={t('importReview.validRows')}
            detail={`${batch.previewRows.length} ${t('common.ofTotal', {total: batch.validRowCount})}`}>
            <RowCard>
              {batch.previewRows.map(row => (
                <ListRow
                  key={row.row}
                  title={joinDetails(row.trackingCode, row.recipientName)}
                  subtitle={row.addressText}
                  trailing={t('counts.boxes', {count: row.boxCount})}
                />
              ))}
            </RowCard>
          </Section>
        )
      }
    />
  );
}

const styles = StyleSheet.create({errorCard: {marginBottom: SPACING.sm}});
