import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {listReportPresets} from '@/entities/settlement/model/periodPresets';
import {PeriodSheet} from '@/entities/settlement/ui/PeriodSheet';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {useCompany} from '@/shared/services/SessionContext';
import {IconButton} from '@/shared/ui/IconButton';
import {usePeriodExport} from '../model/usePeriodExport';

export function PeriodExportButton(): ReactElement {
  const {t} = useTranslation();
  const {today, firstWeekday} = useCompany();
  const sheet = useDisclosure();
  const {exportPeriod, isExporting} = usePeriodExport();
  return (
    <>
      <IconButton
        variant="header"
        icon="export-variant"
        label={t('periodExport.title')}
        isBusy={isExporting}
        onPress={sheet.open}
      />
      <PeriodSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('periodExport.title')}
        message={t('periodExport.message')}
        presets={listReportPresets(today, firstWeekday)}
        value={{periodTo: today}}
        onSelect={exportPeriod}
      />
    </>
  );
}
