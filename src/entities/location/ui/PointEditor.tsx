import type {LatLng} from '@tramo/domain';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {RADIUS} from '@/shared/theme/tokens';
import {Column} from '@/shared/ui/layout';
import {CoordinatesField, type CoordinatesFieldProps} from './CoordinatesField';
import {PointMap} from './PointMap';

/** A form field for one point: a map with a movable pin, above the coordinates as text. */
export function PointEditor({
  fallbackCenter,
  ...fieldProps
}: CoordinatesFieldProps & {fallbackCenter: LatLng}): ReactElement {
  return (
    <Column gap="md">
      <PointMap
        value={fieldProps.value}
        onChange={fieldProps.onChange}
        fallbackCenter={fallbackCenter}
        style={styles.map}
      />
      <CoordinatesField {...fieldProps} />
    </Column>
  );
}

const styles = StyleSheet.create({
  map: {height: 240, overflow: 'hidden', borderRadius: RADIUS.card},
});
