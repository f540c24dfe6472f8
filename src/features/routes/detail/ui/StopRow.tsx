import {isAwaitingReview, isStopAtDepot, type Stop} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getStopAppearance} from '@/entities/route/model/routeAppearance';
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
import {EarlierVisitNotice} from './EarlierVisitNotice';

function StopBadge({
  stop,
  hasRouteDeparted,
}: Pick<StopRowProps, 'stop' | 'hasRouteDeparted'>): ReactElement {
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
  return stop.state === 'pending' ? (
    <PrecisionBadge precision={stop.shipment.precision} />
  ) : (
    <StopOutcomeBadge stop={stop} />
  );
}

interface StopRowProps {
  stop: Stop;
  hasRouteDeparted?: boolean;
  isStart?: boolean;
  isSelected: boolean;
  isCheckbox?: boolean;
  onPress: () => void;
}

export function StopRow({
  stop,
  hasRouteDeparted,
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
            shipment.type === 'pickup' && t('shipmentType.pickup'),
            formerSeq !== null && t('routeDetail.formerSeq', {seq: formerSeq}),
            shipment.addressText,
          )}
        </AppText>
        <EarlierVisitNotice stop={stop} />
      </Column>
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
