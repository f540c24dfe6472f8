import type {LatLng} from '@tramo/domain';
import {useEffect, useRef, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import type {MapViewHandle} from '@/shared/device/map';
import {useDevice} from '@/shared/services/AppServices';
import {createStyleHook, usePalette} from '@/shared/theme/themeHooks';
import {RADIUS, SPACING} from '@/shared/theme/tokens';
import {AppText} from '@/shared/ui/AppText';
import {Icon} from '@/shared/ui/Icon';
import {Row} from '@/shared/ui/layout';

interface PointMapProps {
  value: LatLng | null;
  onChange: (point: LatLng) => void;
  /** The center of the first view when `value` is null. */
  fallbackCenter: LatLng;
  style: StyleProp<ViewStyle>;
  /** Further markers and lines. */
  children?: ReactNode;
}

/** A map with one movable pin. Renders nothing in a build without a map provider. */
export function PointMap({
  value,
  onChange,
  fallbackCenter,
  style,
  children,
}: PointMapProps): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colorScheme} = usePalette();
  const {map} = useDevice();
  const mapRef = useRef<MapViewHandle>(null);
  const visiblePoint = useRef(value);

  // The view follows a point that was set elsewhere, and stays still when the user moves the pin.
  useEffect(() => {
    if (
      value &&
      (value.lat !== visiblePoint.current?.lat ||
        value.lng !== visiblePoint.current.lng)
    ) {
      visiblePoint.current = value;
      mapRef.current?.fitToPoints([value]);
    }
  }, [value]);

  function movePin(point: LatLng): void {
    visiblePoint.current = point;
    onChange(point);
  }

  if (!map) {
    return null;
  }
  return (
    <View style={style}>
      <map.View
        ref={mapRef}
        accessibilityLabel={t('pointEditor.map')}
        initialPoints={[value ?? fallbackCenter]}
        colorScheme={colorScheme}
        onPress={movePin}>
        {children}
        {value && (
          <map.Marker
            key={colorScheme}
            point={value}
            anchor="bottom"
            zIndex={1}
            accessibilityLabel={t('pointEditor.pin')}
            onDragEnd={movePin}>
            <Icon name="map-marker" size={52} color="violet" />
          </map.Marker>
        )}
      </map.View>
      <Row gap="xs" style={styles.hint}>
        <Icon name="cursor-move" size={16} color="card" />
        <AppText size="small" weight="medium" color="card">
          {t(value ? 'pointEditor.dragHint' : 'pointEditor.tapHint')}
        </AppText>
      </Row>
    </View>
  );
}

const useStyles = createStyleHook(palette => ({
  hint: {
    alignSelf: 'center',
    margin: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.text,
    pointerEvents: 'none',
  },
}));
