import {countExcludedRows, type ImportBatch} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ColumnsRow} from '@/entities/import/ui/ColumnsRow';
import {ExcludedRowsLink} from '@/entities/import/ui/ExcludedRowsLink';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {RowCard} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {ListRow} from '@/shared/ui/ListRow';
import {OptionSheet} from '@/shared/ui/OptionSheet';
import type {ColumnCheck} from '../model/useColumnCheck';

interface LayoutFactsProps {
  batch: ImportBatch;
  check: ColumnCheck;
}

function HeaderRowChoice({
  batch: {headerRow, headerCandidates},
  check,
}: LayoutFactsProps): ReactElement {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        leading={<Icon name="table-row" />}
        title={
          headerRow
            ? t('columnCheck.headerRow', {row: headerRow})
            : t('columnCheck.noHeader')
        }
        trailing={<Icon name="chevron-right" />}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('columnCheck.chooseHeader')}
        options={[
          {value: '0', label: t('columnCheck.noHeader')},
          ...headerCandidates.map(({row, text}) => ({
            value: String(row),
            label: t('importRow.title', {row}),
            description: text,
          })),
        ]}
        value={String(headerRow)}
        onChange={value => check.updateImport({headerRow: Number(value)})}
      />
    </>
  );
}

/** Says what was merged, left out and ignored. Each row opens the screen that changes it. */
export function LayoutFacts({batch, check}: LayoutFactsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <RowCard>
      {batch.lineCount > batch.rows && (
        <ListRow
          leading={<Icon name="call-merge" />}
          title={t('columnCheck.itemLines', {
            lineCount: batch.lineCount,
            count: batch.rows,
          })}
          trailing={<Icon name="chevron-right" />}
          onPress={check.openColumnList}
        />
      )}
      {countExcludedRows(batch) > 0 && <ExcludedRowsLink batch={batch} />}
      <ColumnsRow batch={batch} onPress={check.openColumnList} />
      {batch.headerRow !== undefined && (
        <HeaderRowChoice batch={batch} check={check} />
      )}
    </RowCard>
  );
}
