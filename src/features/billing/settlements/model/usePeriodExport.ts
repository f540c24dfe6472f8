import {foldText, settlementEndpoints, type Period} from '@tramo/domain';
import {useTranslation} from 'react-i18next';
import {useFileSharing} from '@/shared/api/fileHooks';
import {useLocale} from '@/shared/i18n/useLocale';

export function usePeriodExport(): {
  exportPeriod: (period: Period) => void;
  isExporting: boolean;
} {
  const {t} = useTranslation();
  const locale = useLocale();
  const {shareFile, isSharing} = useFileSharing(
    settlementEndpoints.exportPeriod,
  );
  return {
    exportPeriod: ({periodFrom, periodTo}) =>
      shareFile({
        fileName: `${foldText(t('menu.Settlements'))}-${periodFrom}-${periodTo}.xlsx`,
        input: {query: {periodFrom, periodTo, locale}},
      }),
    isExporting: isSharing,
  };
}
