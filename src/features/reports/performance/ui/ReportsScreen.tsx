import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {listReportPresets} from '@/entities/settlement/model/periodPresets';
import {PeriodSheet} from '@/entities/settlement/ui/PeriodSheet';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useCompany} from '@/shared/services/SessionContext';
import {IconButton} from '@/shared/ui/IconButton';
import {Screen} from '@/shared/ui/Screen';
import {useReportExport} from '../model/useReport';
import {useReportSelection} from '../model/useReportSelection';
import {ReportBody} from './ReportBody';

export function ReportsScreen(): ReactElement {
  const {t} = useTranslation();
  const {today, firstWeekday} = useCompany();
  const {formatPeriod} = useFormatters();
  const periodSheet = useDisclosure();
  const {selection, changeSelection} = useReportSelection();
  const {exportReport, isExporting} = useReportExport(selection);
  const periodText = formatPeriod(selection.dateFrom, selection.dateTo);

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
