import {
  isAwaitingReview,
  isStopAtDepot,
  type Stop,
  type StopEstimate,
} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getStopAppearance,
  hasDoubtfulPin,
} from '@/entities/route/model/routeAppearance';
import {EarlierVisitNotice} from '@/entities/route/ui/EarlierVisitNotice';
import {ArrivalTime, LateNotice} from '@/entities/route/ui/EstimateTexts';
import {StopOutcomeBadge} from '@/entities/route/ui/RouteBadges';
import {getShipmentTitle} from '@/entities/shipment/model/shipmentAppearance';
import {PrecisionBadge} from '@/entities/shipment/ui/ShipmentBadges';
import {joinDetails} from '@/shared/lib/joinDetails';
import {createStyleHook} from '@/shared/theme/themeHooks';
import {SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Badge} from '@/shared/ui/Badge';
import {Icon} from '@/shared/ui/Icon';
import {Column, Row} from '@/shared/ui/layout';
import {Touchable} from '@/shared/ui/Touchable';

function StopBadge({
  stop,
  hasRouteDeparted,
}: Pick<StopRowProps, 'stop' | 'hasRouteDeparted'>): ReactElement | null {
  const {t} = useTranslation();
  if (stop.hasProofInReview || isAwaitingReview(stop)) {
    return <Badge tone="warning" icon="flag" label={t('common.inReview')} />;
  }
  if (hasRouteDeparted && isStopAtDepot(stop)) {
    return (
      <Badge
        tone="brand"
        icon="warehouse"
        label={t('myRoute.section.atDepot')}
      />
    );
  }
  if (stop.state !== 'pending') {
    return <StopOutcomeBadge stop={stop} />;
  }
  return hasDoubtfulPin(stop) ? (
    <PrecisionBadge precision={stop.shipment.precision} />
  ) : null;
}

interface StopRowProps {
  stop: Stop;
  estimate?: StopEstimate;
  hasRouteDeparted?: boolean;
  isNext?: boolean;
  isStart?: boolean;
  isSelected: boolean;
  isCheckbox?: boolean;
  onPress: () => void;
}

export function StopRow({
  stop,
  estimate,
  hasRouteDeparted,
  isNext,
  isStart,
  isSelected,
  isCheckbox,
  onPress,
}: StopRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {seq, formerSeq, shipment} = stop;
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isCheckbox && isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}>
      <Badge solid tone={getStopAppearance(stop).tone} label={String(seq)} />
      <Column fill>
        <Row justify="space-between">
          <AppText weight="medium" numberOfLines={2}>
            {joinDetails(
              getShipmentTitle(shipment),
              isStart && t('routeDetail.start'),
            )}
          </AppText>
          {!isCheckbox && (
            <StopBadge stop={stop} hasRouteDeparted={hasRouteDeparted} />
          )}
        </Row>
        <AppText size="small" color="muted" numberOfLines={1}>
          {joinDetails(
            isNext && t('routeDetail.next'),
            shipment.type === 'pickup' && t('shipmentType.pickup'),
            formerSeq !== null && t('routeDetail.formerSeq', {seq: formerSeq}),
            shipment.addressText,
          )}
        </AppText>
        <LateNotice window={shipment} estimate={estimate} />
        <EarlierVisitNotice stop={stop} />
      </Column>
      {estimate && <ArrivalTime estimate={estimate} />}
      {isCheckbox && (
        <Icon
          name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isSelected ? 'brand' : 'muted'}
        />
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
  selected: {backgroundColor: palette.soft.brand},
}));
