import {hasCodeColumn, type ImportBatch} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getColumnName} from '@/entities/import/model/getColumnName';
import {joinDetails} from '@/shared/lib/joinDetails';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/layout';
import {OptionSheet} from '@/shared/ui/OptionSheet';
import {Touchable} from '@/shared/ui/Touchable';
import {assignColumn} from '../model/assignColumn';
import type {ColumnCheck} from '../model/useColumnCheck';
import type {SampleValue} from '../model/useSampleValues';

interface SampleValueRowProps {
  batch: ImportBatch;
  check: ColumnCheck;
  value: SampleValue;
}

/** A value of one column opens a choice of columns. A value of several opens the list of all columns. */
export function SampleValueRow({
  batch,
  check,
  value: {field, text, sourceColumns},
}: SampleValueRowProps): ReactElement {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const label = t(`importField.${field}`);
  const columnIndex = sourceColumns[0] ?? batch.columnMapping.indexOf(field);
  const columnOptions = batch.columns.flatMap(({sample}, index) =>
    sample || index === columnIndex
      ? {
          value: String(index),
          label: getColumnName(t, batch.columns, index),
          description: sample,
        }
      : [],
  );

  function describeSource(): string {
    if (sourceColumns.length > 1) {
      return t('columnCheck.fromColumns', {columnCount: sourceColumns.length});
    }
    if (columnIndex >= 0) {
      return t('columnCheck.fromColumn', {
        header: getColumnName(t, batch.columns, columnIndex),
      });
    }
    if (field === 'trackingCode' && !hasCodeColumn(batch.columnMapping)) {
      return t('columnCheck.generated');
    }
    return t(
      field === 'serviceDate'
        ? 'columnCheck.fromWindow'
        : 'columnCheck.withoutColumn',
    );
  }

  function chooseColumn(value: string | null): void {
    const mapping = batch.columnMapping.map((mappedField, index) =>
      index === columnIndex ? null : mappedField,
    );
    check.updateMapping(
      value ? assignColumn(mapping, Number(value), field) : mapping,
    );
  }

  return (
    <>
      <Touchable
        onPress={sourceColumns.length > 1 ? check.openColumnList : sheet.open}
        style={styles.row}>
        <Row>
          <Column fill>
            <AppText size="small" color="muted" numberOfLines={2}>
              {joinDetails(label, describeSource())}
            </AppText>
            <AppText
              weight="medium"
              color={text ? 'text' : 'muted'}
              numberOfLines={4}>
              {text || t('columnCheck.blank')}
            </AppText>
          </Column>
          <Icon name="chevron-right" />
        </Row>
      </Touchable>
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        message={t('columnCheck.chooseColumn')}
        options={[
          {value: null, label: t('columnCheck.noColumn')},
          ...columnOptions,
        ]}
        value={columnIndex >= 0 ? String(columnIndex) : null}
        onChange={value => value !== String(columnIndex) && chooseColumn(value)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm},
});
