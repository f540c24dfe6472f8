import {getCoordinates, type LatLng, type Stop} from '@tramo/domain';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {MapComponents} from '@/shared/device/map';
import {createStyleHook, usePalette} from '@/shared/theme/themeHooks';
import {RADIUS, SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Icon, type IconName} from '@/shared/ui/Icon';
import {Row} from '@/shared/ui/layout';
import {getStopAppearance, hasDoubtfulPin} from '../model/routeAppearance';

export function MapDot({color}: {color: string}): ReactElement {
  const styles = useStyles();
  return <View style={[styles.marker, styles.dot, {backgroundColor: color}]} />;
}

interface StopMarkerProps {
  map: MapComponents;
  stop: Stop;
  /** A stop without room for its number is a dot, unless it is selected. */
  isNumbered: boolean;
  isSelected: boolean;
  onSelect?: (stopId: string) => void;
}

/** Memoized, because a route has up to 150 markers and each is a native view. */
export const StopMarker = memo(function StopMarker({
  map,
  stop,
  isNumbered,
  isSelected,
  onSelect,
}: StopMarkerProps): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const point = getCoordinates(stop.shipment);
  const {tone, icon} = getStopAppearance(stop);
  const hasIcon =
    stop.state === 'failed' ||
    (stop.state === 'pending' && hasDoubtfulPin(stop));
  return (
    point && (
      <map.Marker
        key={[
          stop.seq,
          icon,
          isNumbered,
          isSelected,
          palette.colorScheme,
        ].join()}
        point={point}
        zIndex={isSelected ? 2 : Number(isNumbered)}
        accessibilityLabel={t('route.stopNumber', {seq: stop.seq})}
        onPress={() => onSelect?.(stop.id)}>
        {isNumbered || isSelected ? (
          <Row
            style={[
              styles.marker,
              styles.stop,
              isSelected && styles.selected,
              {backgroundColor: palette[tone]},
            ]}>
            <AppText
              size="caption"
              weight="bold"
              color="onSolid"
              allowFontScaling={false}>
              {stop.seq}
            </AppText>
            {hasIcon && <Icon name={icon} size={14} color="onSolid" />}
          </Row>
        ) : (
          <View style={styles.dotTarget}>
            <MapDot color={palette[tone]} />
          </View>
        )}
      </map.Marker>
    )
  );
});

interface SiteMarkerProps {
  map: MapComponents;
  point: LatLng;
  icon: IconName;
  label: string;
}

/** Marks the depot or a return point. */
export function SiteMarker({
  map,
  point,
  icon,
  label,
}: SiteMarkerProps): ReactElement {
  const styles = useStyles();
  const {colorScheme} = usePalette();
  return (
    <map.Marker key={colorScheme} point={point} accessibilityLabel={label}>
      <View style={[styles.marker, styles.site]}>
        <Icon name={icon} size={18} color="card" />
      </View>
    </map.Marker>
  );
}

const useStyles = createStyleHook(palette => ({
  marker: {
    borderWidth: 2,
    borderColor: palette.card,
    borderRadius: RADIUS.pill,
  },
  dot: {width: 12, height: 12, borderWidth: 1},
  dotTarget: {padding: 6},
  stop: {gap: 2, paddingHorizontal: 6, paddingVertical: 2},
  selected: {
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderColor: palette.text,
  },
  site: {padding: SPACING.xs, backgroundColor: palette.text},
}));
