import {getSuccessKind, type StopEstimate} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useBuildingStops} from '@/entities/assigned-route/model/useBuildingStops';
import {useVisitTerms} from '@/entities/assigned-route/model/useVisitTerms';
import type {Visit} from '@/entities/assigned-route/model/visits';
import {VisitNotes} from '@/entities/assigned-route/ui/VisitNotes';
import {useStopMark} from '@/entities/notification/model/stopNotifications';
import {hasDoubtfulPin} from '@/entities/route/model/routeAppearance';
import {EarlierVisitNotice} from '@/entities/route/ui/EarlierVisitNotice';
import {useCargoFormatter} from '@/entities/shipment/model/useCargoFormatter';
import {PrecisionBadge} from '@/entities/shipment/ui/ShipmentBadges';
import {joinDetails} from '@/shared/lib/joinDetails';
import type {ProofFields} from '@/shared/offline/queuedProof';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Badge} from '@/shared/ui/Badge';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Column, Row} from '@/shared/ui/layout';
import {ArrivalBadge} from './ArrivalBadge';
import {VisitLinkButtons} from './VisitLinkButtons';

interface VisitCardProps {
  visit: Visit;
  estimate: StopEstimate | undefined;
  isNext: boolean;
  onOpenProof: (kind: ProofFields['kind']) => void;
  onOpenSavedProof: () => void;
}

export function VisitCard({
  visit,
  estimate,
  isNext,
  onOpenProof,
  onOpenSavedProof,
}: VisitCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatCargo = useCargoFormatter();
  const {collectionText, windowTexts} = useVisitTerms(visit);
  const buildingStopCount = useBuildingStops(visit).length;
  const mark = useStopMark(visit.stops);
  const {seq, shipment} = visit.firstStop;
  const selectionTitle = t(
    visit.state === 'failed' ? 'visit.retry' : 'visit.selected',
  );

  return (
    <Card flush style={styles.card}>
      <Row style={styles.header}>
        <Badge solid tone="brand" label={String(seq)} />
        <AppText
          role="heading"
          size="caption"
          weight="bold"
          color="brand"
          style={styles.title}>
          {isNext ? t('visit.next') : selectionTitle}
        </AppText>
        <AppText size="small" weight="medium" color="brand">
          {formatCargo(visit)}
        </AppText>
      </Row>
      <Column gap="sm" style={styles.body}>
        <Column>
          <AppText size="heading" weight="bold">
            {shipment.addressText}
          </AppText>
          <AppText>
            {joinDetails(
              shipment.recipientName,
              !shipment.addressText.includes(shipment.postalCode) &&
                shipment.postalCode,
            )}
          </AppText>
          {visit.stops.map(stop => (
            <AppText key={stop.id} size="small" color="muted">
              {joinDetails(
                visit.stops.length > 1 &&
                  t('route.stopNumber', {seq: stop.seq}),
                stop.shipment.trackingCode,
                stop.formerSeq !== null &&
                  t('visit.formerSeq', {seq: stop.formerSeq}),
              )}
            </AppText>
          ))}
        </Column>
        <Row wrap>
          {mark !== undefined && (
            <Badge solid tone="warning" icon="bell-ring-outline" label={mark} />
          )}
          {collectionText !== null && (
            <Badge tone="violet" icon="cash" label={collectionText} />
          )}
          {windowTexts.map(text => (
            <Badge
              key={text}
              tone="warning"
              icon="clock-outline"
              label={text}
            />
          ))}
          {estimate && <ArrivalBadge estimate={estimate} />}
          {hasDoubtfulPin(visit.firstStop) && (
            <PrecisionBadge precision={shipment.precision} />
          )}
          {buildingStopCount > 0 && (
            <Badge
              icon="office-building-outline"
              label={t('building.otherStops', {count: buildingStopCount})}
            />
          )}
          {shipment.type === 'pickup' && (
            <Badge icon="draw" label={t('visit.pickupRequirements')} />
          )}
        </Row>
        {visit.stops.map(stop => (
          <EarlierVisitNotice key={stop.id} stop={stop} />
        ))}
        <VisitNotes visit={visit} />
        <VisitLinkButtons visit={visit} />
        <Button
          icon="package-variant-closed-check"
          label={t(`visit.success.${shipment.type}`)}
          onPress={() => onOpenProof(getSuccessKind(shipment.type))}
        />
        <Button
          variant="outline"
          icon="package-variant-closed-remove"
          label={t(`visit.failure.${shipment.type}`)}
          onPress={() => onOpenProof('failed')}
        />
        {visit.state === 'failed' && (
          <Button
            variant="text"
            icon="undo"
            label={t('proofUndo.openProof')}
            onPress={onOpenSavedProof}
          />
        )}
      </Column>
    </Card>
  );
}

const useStyles = createStyleHook(palette => ({
  card: {borderWidth: 2, borderColor: palette.brand},
  header: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: palette.soft.brand,
  },
  title: {flex: 1, letterSpacing: 0.5, textTransform: 'uppercase'},
  body: {padding: SPACING.lg, paddingTop: SPACING.md},
}));
