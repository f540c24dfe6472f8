import type {Locale} from '../accounts/company.ts';
import type {PerformanceItem, ReportGrouping} from './performanceReport.ts';

const ITEM_NAMES = {
  en: {
    adjustments: 'Adjustments',
    unassigned: {
      client: 'No client',
      driver: 'At the counter',
      zone: 'No zone',
    },
  },
  es: {
    adjustments: 'Ajustes',
    unassigned: {
      client: 'Sin cliente',
      driver: 'En mostrador',
      zone: 'Sin zona',
    },
  },
};

export function getReportItemName(
  {kind, name}: PerformanceItem,
  groupBy: ReportGrouping,
  locale: Locale,
): string {
  const names = ITEM_NAMES[locale];
  return kind === 'adjustments'
    ? names.adjustments
    : (name ?? names.unassigned[groupBy]);
}
