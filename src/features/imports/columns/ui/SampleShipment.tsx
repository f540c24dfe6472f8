import type {ImportBatch, ImportRow} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RowCard} from '@/shared/ui/Card';
import {QueryView} from '@/shared/ui/QueryView';
import {Section} from '@/shared/ui/Section';
import type {ColumnCheck} from '../model/useColumnCheck';
import {useSampleRow} from '../model/useSampleRow';
import {useSampleValues} from '../model/useSampleValues';
import {SampleValueRow} from './SampleValueRow';

interface SampleShipmentProps {
  batch: ImportBatch;
  check: ColumnCheck;
}

function SampleCard({
  batch,
  check,
  row,
}: SampleShipmentProps & {row: ImportRow}): ReactElement {
  const values = useSampleValues(batch, row);
  return (
    <RowCard>
      {values.map(value => (
        <SampleValueRow
          key={value.field}
          batch={batch}
          check={check}
          value={value}
        />
      ))}
    </RowCard>
  );
}

export function SampleShipment({
  batch,
  check,
}: SampleShipmentProps): ReactElement {
  const {t} = useTranslation();
  const {query, index, rowCount, showNextRow} = useSampleRow(batch);
  return (
    <Section
      title={t('columnCheck.sample', {number: index + 1, total: rowCount})}
      {...(rowCount > 1 && {
        detail: t('columnCheck.next'),
        onDetailPress: showNextRow,
      })}>
      <QueryView query={query}>
        {rows =>
          rows[index] && (
            <SampleCard batch={batch} check={check} row={rows[index]} />
          )
        }
      </QueryView>
    </Section>
  );
}
