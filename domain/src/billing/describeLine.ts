import type {Locale} from '../accounts/company.ts';
import {formatNumber} from '../common/formatNumber.ts';
import {describeConditions} from './describeConditions.ts';
import type {RateUnit} from './rate.ts';
import type {
  AdjustmentLine,
  ChargeLine,
  MinimumLine,
  PercentageLine,
  WorkKind,
  WorkLine,
} from './settlementLine.ts';

type PricedLine =
  | Omit<WorkLine, 'desc'>
  | Omit<MinimumLine, 'desc'>
  | Omit<ChargeLine, 'desc'>
  | Omit<PercentageLine, 'desc'>;

export const LINE_TEXT: Record<
  Locale,
  Record<RateUnit | Exclude<WorkKind, 'period'> | 'minimum', string>
> = {
  en: {
    package: 'Packages',
    stop: 'Stops',
    box: 'Boxes',
    address: 'Addresses',
    lb: 'Weight (lb)',
    kg: 'Weight (kg)',
    ft3: 'Volume (ft³)',
    m3: 'Volume (m³)',
    route: 'Routes',
    day: 'Days',
    minimum: 'Minimum per shipment',
    prior: 'prior period',
    correction: 'correction of',
    reversal: 'voided from',
  },
  es: {
    package: 'Paquetes',
    stop: 'Paradas',
    box: 'Cajas',
    address: 'Direcciones',
    lb: 'Peso (lb)',
    kg: 'Peso (kg)',
    ft3: 'Volumen (ft³)',
    m3: 'Volumen (m³)',
    route: 'Rutas',
    day: 'Días',
    minimum: 'Mínimo por envío',
    prior: 'período anterior',
    correction: 'corrección de',
    reversal: 'anulación de',
  },
};

/** Returns "8%" for a `percent` of "8". */
export function formatPercentage(percent: string, localeTag: string): string {
  return `${formatNumber(Number(percent), localeTag, {maximumFractionDigits: 4})}%`;
}

function describeSubject(
  line: PricedLine,
  locale: Locale,
  localeTag: string,
): string {
  switch (line.kind) {
    case 'minimum':
      return LINE_TEXT[locale].minimum;
    case 'charge':
      return `${line.label} · ${line.trackingCode}`;
    case 'surcharge':
    case 'tax':
      return `${line.label} ${formatPercentage(line.percent, localeTag)}`;
    default:
      return [
        LINE_TEXT[locale][line.unit],
        ...(line.conditions
          ? describeConditions(line.conditions, line.unit, locale, localeTag)
          : []),
      ].join(' · ');
  }
}

export function describeLine(
  line: PricedLine | AdjustmentLine,
  locale: Locale,
  localeTag: string,
): string {
  if (line.kind === 'adjustment') {
    return line.desc;
  }
  const text = LINE_TEXT[locale];
  const subject = describeSubject(line, locale, localeTag);
  if (line.reversedNumber) {
    const isReversal = line.kind === 'reversal' || line.kind === 'charge';
    return `${subject}, ${isReversal ? text.reversal : text.correction} ${line.reversedNumber}`;
  }
  return line.kind === 'prior' ? `${subject}, ${text.prior}` : subject;
}
