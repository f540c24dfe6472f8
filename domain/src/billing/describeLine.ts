import type {Locale} from '../accounts/company.ts';
import type {RateUnit} from './rate.ts';
import type {WorkKind, WorkLine} from './settlement.ts';

export const LINE_TEXT: Record<
  Locale,
  Record<RateUnit | Exclude<WorkKind, 'period'>, string>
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
    prior: 'período anterior',
    correction: 'corrección de',
    reversal: 'anulación de',
  },
};

export function describeLine(
  {
    kind,
    unit,
    reversedNumber,
  }: Pick<WorkLine, 'kind' | 'unit' | 'reversedNumber'>,
  locale: Locale,
): string {
  const text = LINE_TEXT[locale];
  switch (kind) {
    case 'period':
      return text[unit];
    case 'prior':
      return `${text[unit]}, ${text.prior}`;
    case 'correction':
    case 'reversal':
      return `${text[unit]}, ${text[kind]} ${reversedNumber}`;
  }
}
