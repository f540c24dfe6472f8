import type {ImportError} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {SPACING} from '@/shared/theme/tokens';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {FieldError} from '@/shared/ui/Field';
import {IconButton} from '@/shared/ui/IconButton';
import {
  getErrorTitle,
  spansSeveralFields,
  translateRowError,
} from '../model/rowErrors';
import type {CellCorrections} from '../model/useCellCorrections';
import {useRowDecision} from '../model/useRowDecision';
import {CellField} from './CellField';
import {RowCardHeader} from './RowCardHeader';

interface ImportErrorCardProps {
  batchId: string;
  error: ImportError;
  corrections: CellCorrections;
  onOpenRow: () => void;
}

export function ImportErrorCard({
  batchId,
  error,
  corrections,
  onOpenRow,
}: ImportErrorCardProps): ReactElement {
  const {t} = useTranslation();
  const {row, field} = error;
  const {unitSystem} = useFormatters();
  const title = getErrorTitle(t, error, unitSystem);
  const message = translateRowError(t, error);
  const editLabel = t('importValidation.editRow', {row});
  const {dropRow, pendingDecision} = useRowDecision(batchId, row);
  const storedValue = corrections.getStoredValue(error);
  const currentValue = corrections.getValue(error);

  function submitValue(value: string): void {
    if (value !== storedValue) {
      corrections.submitDraft({row, field, value});
    }
  }

  return (
    <Card style={styles.card}>
      <RowCardHeader
        title={title}
        error={error}
        trailing={
          <IconButton
            icon="playlist-remove"
            label={t('rowDrop.drop', {row})}
            isBusy={pendingDecision === 'drop'}
            onPress={dropRow}
          />
        }
      />
      {spansSeveralFields(error) ? (
        <>
          <FieldError message={message} />
          <Button
            variant="outline"
            icon="pencil-outline"
            label={editLabel}
            onPress={onOpenRow}
          />
        </>
      ) : (
        <CellField
          hideLabel
          label={title}
          field={field}
          value={currentValue}
          error={message}
          onChange={value => corrections.setValue(error, value)}
          onCommit={submitValue}
          trailing={
            currentValue === storedValue ? (
              <IconButton
                icon="pencil-outline"
                label={editLabel}
                onPress={onOpenRow}
              />
            ) : (
              <IconButton
                icon="check-bold"
                color="brand"
                label={t('importRow.apply')}
                isBusy={corrections.isSubmitting(error)}
                onPress={() => submitValue(currentValue)}
              />
            )
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({card: {marginBottom: SPACING.sm}});
