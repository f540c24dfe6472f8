import {keepPreviousData, type UseQueryResult} from '@tanstack/react-query';
import {
  foldText,
  reportEndpoints,
  type PerformanceReport,
  type ReportQuery,
} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useFileSharing} from '@/shared/api/fileHooks';
import {useApiQuery} from '@/shared/api/queryHooks';
import {useLocale} from '@/shared/i18n/useLocale';

/** The last report stays while another grouping loads, so that the screen keeps its scroll position. */
export function useReport(
  query: ReportQuery,
): UseQueryResult<PerformanceReport> {
  return useApiQuery(
    reportEndpoints.getPerformance,
    {query},
    {placeholderData: keepPreviousData},
  );
}

export function useReportExport({dateFrom, dateTo, currency}: ReportQuery): {
  exportReport: () => void;
  isExporting: boolean;
} {
  const {t} = useTranslation();
  const locale = useLocale();
  const {shareFile, isSharing} = useFileSharing(
    reportEndpoints.getPerformanceXlsx,
  );
  return {
    exportReport: () =>
      shareFile({
        fileName: `${foldText(t('menu.Reports'))}-${dateFrom}-${dateTo}.xlsx`,
        input: {query: {dateFrom, dateTo, currency, locale}},
      }),
    isExporting: isSharing,
  };
}
