import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {joinDetails} from '@/shared/lib/joinDetails';
import {usePalette} from '@/shared/theme/themeHooks';
import {RADIUS, SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Button} from '@/shared/ui/Button';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/layout';
import {Sheet} from '@/shared/ui/Sheet';
import type {PositionWarning} from '../model/useProofSave';
import type {StopProof} from '../model/useStopProof';
import {DistanceGauge} from './DistanceGauge';

const APPEARANCE = {
  guess: {tone: 'brand', icon: 'map-marker-question'},
  warn: {tone: 'warning', icon: 'map-marker-alert'},
  block: {tone: 'danger', icon: 'map-marker-remove'},
  no_fix: {tone: 'warning', icon: 'crosshairs-question'},
} as const;

function WarningContent({
  proof,
  warning: {saveMode, distance},
}: {
  proof: StopProof;
  warning: PositionWarning;
}): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const {recipientName, addressText} = proof.visit.firstStop.shipment;
  const {distanceM, distanceLimitM, distanceMode, isGuess} = distance;
  const distanceCause = isGuess ? 'guess' : distanceMode;
  const cause = distanceM === null ? 'no_fix' : distanceCause;
  const overrideLabel = isGuess ? 'pins.guess.confirm' : 'stopProof.saveAnyway';
  const {tone, icon} = APPEARANCE[cause];
  const isBusy = proof.status !== 'editing';
  const isMeasuring = isBusy && proof.position.status === 'searching';

  return (
    <>
      <Column gap="xs" align="center">
        <View style={[styles.icon, {backgroundColor: palette.soft[tone]}]}>
          <Icon name={icon} size={32} color={tone} />
        </View>
        <AppText role="heading" size="heading" weight="bold" align="center">
          {t(`positionWarning.${cause}.title`)}
        </AppText>
        <AppText color="muted" align="center" numberOfLines={2}>
          {joinDetails(recipientName, addressText)}
        </AppText>
      </Column>
      {distanceM !== null && !isGuess && (
        <DistanceGauge
          tone={tone}
          distanceM={distanceM}
          limitM={distanceLimitM}
        />
      )}
      <AppText>{t(`positionWarning.${cause}.message`)}</AppText>
      <Column gap="sm">
        <Row align="stretch">
          <Button
            fill
            variant="outline"
            label={t('common.back')}
            onPress={proof.closeWarning}
          />
          <Button
            fill
            variant="outline"
            icon="crosshairs-gps"
            label={t('positionWarning.measureAgain')}
            isBusy={isMeasuring}
            onPress={proof.measureAgain}
          />
        </Row>
        <Button
          label={t(
            saveMode === 'review' ? 'stopProof.sendForReview' : overrideLabel,
          )}
          disabled={isMeasuring}
          isBusy={isBusy && !isMeasuring}
          onPress={proof.confirmWarning}
        />
      </Column>
    </>
  );
}

export function PositionSheet({proof}: {proof: StopProof}): ReactElement {
  return (
    <Sheet isOpen={proof.isWarningOpen} onClose={proof.closeWarning}>
      {proof.warning && (
        <WarningContent proof={proof} warning={proof.warning} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  icon: {padding: SPACING.md, borderRadius: RADIUS.pill},
});
