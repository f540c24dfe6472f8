import {countExcludedRows, type ImportBatch} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/shared/ui/AppText';
import {Card} from '@/shared/ui/Card';
import {Row} from '@/shared/ui/layout';
import {Metric} from '@/shared/ui/Metric';
import {ProgressBar} from '@/shared/ui/ProgressBar';

export function ImportCountsCard({batch}: {batch: ImportBatch}): ReactElement {
  const {t} = useTranslation();
  const {rows, validRowCount} = batch;
  const excludedRowCount = countExcludedRows(batch);
  const invalidRowCount = rows - validRowCount - excludedRowCount;
  return (
    <Card>
      <Row align="baseline">
        <Row gap="lg" fill wrap>
          <Metric
            size="total"
            color="success"
            value={validRowCount}
            label={t('importValidation.valid', {count: validRowCount})}
          />
          {invalidRowCount > 0 && (
            <Metric
              size="total"
              color="danger"
              value={invalidRowCount}
              label={t('importValidation.invalid', {count: invalidRowCount})}
            />
          )}
          {excludedRowCount > 0 && (
            <Metric
              size="total"
              color="muted"
              value={excludedRowCount}
              label={t('importExclusions.countLabel', {
                count: excludedRowCount,
              })}
            />
          )}
        </Row>
        <AppText size="small" color="muted">
          {t('importValidation.rows', {count: rows})}
        </AppText>
      </Row>
      <ProgressBar
        label={t('importValidation.validRows', {count: validRowCount})}
        tone="success"
        value={validRowCount}
        failedValue={invalidRowCount}
        max={rows}
      />
    </Card>
  );
}
