import {memo, useContext, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Path, Text} from 'react-native-svg';
import {PALETTES, type Palette} from '@/shared/theme/palettes';
import {FONT_FAMILY} from '@/shared/theme/tokens';
import {
  DEPOT_GRID,
  listGridStreets,
  NEIGHBORHOODS,
} from '../../sample/streetGrid';
import {ProjectionContext} from './projection';

const MIN_LABELED_LENGTH_PX = 240;

interface StreetLayerProps extends Pick<Palette, 'colorScheme'> {
  width: number;
  height: number;
}

/** Draws the sample street grid in place of map tiles. */
export const StreetLayer = memo(function StreetLayer({
  colorScheme,
  width,
  height,
}: StreetLayerProps): ReactElement {
  const {projectPoint} = useContext(ProjectionContext);
  const palette = PALETTES[colorScheme];
  const streets = [DEPOT_GRID, ...NEIGHBORHOODS]
    .flatMap(listGridStreets)
    .map(({name, from, to}) => ({
      name,
      from: projectPoint(from),
      to: projectPoint(to),
    }));
  const longStreets = streets.filter(
    ({from, to}) => to.x - from.x > MIN_LABELED_LENGTH_PX,
  );
  const labeledStreets = longStreets.filter(
    ({from, to}) => from.x < width && to.x > 0 && from.y > 0 && from.y < height,
  );

  return (
    <Svg
      width="100%"
      height="100%"
      style={[StyleSheet.absoluteFill, {backgroundColor: palette.inset}]}>
      <Path
        d={streets
          .map(({from, to}) => `M${from.x} ${from.y}L${to.x} ${to.y}`)
          .join('')}
        stroke={colorScheme === 'dark' ? palette.border : palette.card}
        strokeWidth={longStreets.length > 0 ? 8 : 2}
        strokeLinecap="square"
      />
      {labeledStreets.map(({name, from, to}) => (
        <Text
          key={name}
          x={(from.x + to.x) / 2}
          y={from.y + 3}
          textAnchor="middle"
          fontSize={10}
          fontFamily={FONT_FAMILY.regular}
          fill={palette.muted}>
          {name}
        </Text>
      ))}
    </Svg>
  );
});
