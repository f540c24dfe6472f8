import type {ReportQuery} from '@tramo/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCompany} from '@/entities/company/model/useCompany';
import {
  getLastSevenDays,
  listReportPresets,
} from '@/entities/settlement/model/periodPresets';
import {PeriodSheet} from '@/entities/settlement/ui/PeriodSheet';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {IconButton} from '@/shared/ui/IconButton';
import {Screen} from '@/shared/ui/Screen';
import {useReportExport} from '../model/useReport';
import {ReportBody} from './ReportBody';

export function ReportsScreen(): ReactElement {
  const {t} = useTranslation();
  const {today, firstWeekday} = useCompany();
  const {formatPeriod} = useFormatters();
  const periodSheet = useDisclosure();
  // Only the user's choices are state, so that the default period follows `today`.
  const [choices, setChoices] = useState<Partial<ReportQuery>>({});
  const defaultPeriod = getLastSevenDays(today);
  const selection: ReportQuery = {
    dateFrom: defaultPeriod.periodFrom,
    dateTo: defaultPeriod.periodTo,
    groupBy: 'client',
    ...choices,
  };
  const {exportReport, isExporting} = useReportExport(selection);
  const periodText = formatPeriod(selection.dateFrom, selection.dateTo);

  function changeSelection(changes: Partial<ReportQuery>): void {
    setChoices({...choices, ...changes});
  }

  return (
    <Screen
      title={t('menu.Reports')}
      subtitle={periodText}
      headerRight={
        <>
          <IconButton
            variant="header"
            icon="calendar-month-outline"
            label={t('period.label')}
            onPress={periodSheet.open}
          />
          <IconButton
            variant="header"
            icon="export-variant"
            label={t('common.exportXlsx')}
            isBusy={isExporting}
            onPress={exportReport}
          />
        </>
      }>
      <ReportBody
        key={periodText}
        selection={selection}
        onChange={changeSelection}
        onChoosePeriod={periodSheet.open}
      />
      <PeriodSheet
        isOpen={periodSheet.isOpen}
        onClose={periodSheet.close}
        title={t('period.label')}
        presets={listReportPresets(today, firstWeekday)}
        value={{periodFrom: selection.dateFrom, periodTo: selection.dateTo}}
        onSelect={({periodFrom, periodTo}) =>
          changeSelection({dateFrom: periodFrom, dateTo: periodTo})
        }
      />
    </Screen>
  );
}
