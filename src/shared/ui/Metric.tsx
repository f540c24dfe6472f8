import type {ReactElement} from 'react';
import {useFormatters} from '@/shared/i18n/useFormatters';
import type {ColorName} from '@/shared/theme/palettes';
import {AppText} from './AppText';

interface MetricProps {
  value: number | string;
  label: string;
  size?: 'subtitle' | 'heading' | 'total';
  color?: ColorName;
}

/** Keeps a number on the line of the word before it. */
function bindNumbers(text: string): string {
  return text.replace(/ (?=\d)/g, '\u00a0');
}

/** A bold figure followed by its muted label: "118 of 240 boxes". */
export function Metric({
  value,
  label,
  size = 'heading',
  color,
}: MetricProps): ReactElement {
  const {formatNumber} = useFormatters();
  return (
    <AppText size={size} weight="bold" color={color}>
      {typeof value === 'number' ? formatNumber(value) : value}
      <AppText
        size={size === 'subtitle' ? 'small' : 'body'}
        color="muted"
        style={{lineHeight: undefined}}>{` ${bindNumbers(label)}`}</AppText>
    </AppText>
  );
}
