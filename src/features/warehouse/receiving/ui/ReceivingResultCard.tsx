import {isAwaitingFirstRoute, type ReceivingResult} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {joinDetails} from '@/shared/lib/joinDetails';
import {usePalette} from '@/shared/theme/themeHooks';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/layout';
import {
  getOutcomeAppearance,
  getOutcomeTitle,
} from '../model/outcomeAppearance';
import type {Receiving} from '../model/useReceiving';
import {SortingPanel} from './SortingPanel';

interface ResultProps {
  result: ReceivingResult;
  receiving: Receiving;
}

function MainAction({
  result: {outcome, box},
  receiving: {printer, confirmReceipt},
}: ResultProps): ReactElement | null {
  const {t} = useTranslation();
  if (outcome === 'set_aside') {
    return null;
  }
  if (outcome === 'confirmation_required') {
    return (
      <Button
        icon="check"
        label={t('receiving.confirmBox')}
        onPress={() => confirmReceipt(box)}
      />
    );
  }
  return (
    <Button
      variant="outline"
      icon="printer-outline"
      label={t('labels.reprint')}
      onPress={() => printer.printLabels([box])}
    />
  );
}

/** It has its own row, so that the second tap of a double tap on "Yes, receive it" cannot hit it. */
function UndoButton({
  result: {outcome, kind, box, shipment},
  receiving: {isUndoing, undoReceipt},
}: ResultProps): ReactElement | null {
  const {t} = useTranslation();
  const canUndo =
    outcome === 'received' &&
    kind === 'inbound' &&
    isAwaitingFirstRoute(shipment);
  return canUndo ? (
    <Button
      variant="text"
      icon="undo"
      label={t('common.undo')}
      isBusy={isUndoing}
      onPress={() => undoReceipt(box)}
    />
  ) : null;
}

export function ReceivingResultCard({
  result,
  receiving,
}: ResultProps): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const {box, shipment} = result;
  const {tone, icon} = getOutcomeAppearance(result);

  return (
    <Card flush aria-live="polite" style={{borderColor: palette[tone]}}>
      <Row
        wrap
        justify="space-between"
        style={[styles.band, {backgroundColor: palette[tone]}]}>
        <Row>
          <Icon name={icon} color="onSolid" />
          <AppText role="heading" size="subtitle" weight="bold" color="onSolid">
            {getOutcomeTitle(t, result)}
          </AppText>
        </Row>
        <AppText size="small" weight="medium" color="onSolid">
          {box.barcode}
        </AppText>
      </Row>
      <SortingPanel result={result} />
      <Column gap="sm" style={styles.band}>
        <Row align="flex-start">
          <Column fill>
            <AppText weight="medium" numberOfLines={2}>
              {getShipmentTitle(shipment)}
            </AppText>
            <AppText size="small" color="muted">
              {joinDetails(
                shipment.clientName,
                receiving.printer.isLabelPrinted(box) && t('labels.printed'),
              )}
            </AppText>
          </Column>
          <UndoButton result={result} receiving={receiving} />
        </Row>
        <MainAction result={result} receiving={receiving} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  band: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});
