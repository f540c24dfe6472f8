import type {ImportError, RowConflict} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ShipmentStateBadge} from '@/entities/shipment/ui/ShipmentBadges';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {RADIUS, SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {IconButton} from '@/shared/ui/IconButton';
import {Column, Row} from '@/shared/ui/layout';
import {translateRowError} from '../model/rowErrors';
import {useRowDecision} from '../model/useRowDecision';
import {RowCardHeader} from './RowCardHeader';

interface RowConflictCardProps {
  batchId: string;
  error: ImportError;
  conflict: RowConflict;
  onOpenRow: () => void;
}

export function RowConflictCard({
  batchId,
  error,
  conflict: {shipmentId, state, canUpdate, differences},
  onOpenRow,
}: RowConflictCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {row} = error;
  const {dropRow, resolveConflict, pendingDecision} = useRowDecision(
    batchId,
    row,
  );

  return (
    <Card style={styles.card}>
      <RowCardHeader
        title={t('importRow.title', {row})}
        error={error}
        trailing={
          <IconButton
            icon="pencil-outline"
            label={t('importValidation.editRow', {row})}
            onPress={onOpenRow}
          />
        }
      />
      <Row>
        <Column fill>
          <AppText size="small" weight="medium" color="warning">
            {translateRowError(t, error)}
          </AppText>
        </Column>
        <ShipmentStateBadge state={state} />
      </Row>
      {differences.map(({field, shipmentValue, rowValue}) => (
        <Column key={field} accessible style={styles.difference}>
          <AppText size="caption" weight="bold" color="muted">
            {t(`shipmentField.${field}`)}
          </AppText>
          <AppText size="small" color="muted">
            {t('rowConflict.shipmentValue', {
              value: shipmentValue || t('timeline.emptyValue'),
            })}
          </AppText>
          <AppText size="small" weight="medium">
            {t('rowConflict.rowValue', {value: rowValue})}
          </AppText>
        </Column>
      ))}
      {canUpdate ? (
        <Button
          variant="soft"
          label={t('rowConflict.update')}
          isBusy={pendingDecision === 'update'}
          onPress={() => resolveConflict({action: 'update', shipmentId})}
        />
      ) : (
        <AppText size="small" color="muted">
          {t('rowConflict.cannotUpdate')}
        </AppText>
      )}
      <Row align="stretch">
        <Button
          fill
          variant="outline"
          label={t('rowConflict.saveAsNew')}
          isBusy={pendingDecision === 'save_as_new'}
          onPress={() => resolveConflict({action: 'save_as_new', shipmentId})}
        />
        <Button
          fill
          variant="outline"
          label={t('rowConflict.skip')}
          isBusy={pendingDecision === 'drop'}
          onPress={dropRow}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyleHook(palette => ({
  card: {marginBottom: SPACING.sm},
  difference: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: palette.inset,
  },
}));
