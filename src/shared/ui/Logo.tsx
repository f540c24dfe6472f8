import type {ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {usePalette} from '@/shared/theme/themeHooks';

/** The mark without its tile, for use on the header color. */
export function Logo({size}: {size: number}): ReactElement {
  const {onHeader, accent} = usePalette();
  return (
    <Svg width={size} height={size} viewBox="8 8 80 80">
      <Circle
        cx={24}
        cy={26}
        r={6.5}
        fill="none"
        stroke={onHeader}
        strokeWidth={5}
      />
      <Path
        d="M24 32v31a12 12 0 0 0 24 0V33a12 12 0 0 1 24 0v19"
        fill="none"
        stroke={onHeader}
        strokeWidth={7}
      />
      <Circle cx={72} cy={52} r={3.5} fill={onHeader} />
      <Circle cx={72} cy={69} r={10} fill={accent} />
    </Svg>
  );
}
