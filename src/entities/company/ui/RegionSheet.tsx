import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useCompany} from '@/shared/services/SessionContext';
import {RowCard} from '@/shared/ui/Card';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {ListRow} from '@/shared/ui/ListRow';
import type {SheetProps} from '@/shared/ui/Sheet';
import {getOptionLabel, useRegionalOptions} from '../model/useRegionalOptions';
import {useRegionConfirmation} from '../model/useRegionConfirmation';
import {useWeekdayOptions} from '../model/useWeekdayOptions';

const FIELD_NAMES = ['unitSystem', 'currency', 'firstWeekday'] as const;

/** Asks a new company to confirm what it took from its country. */
export function RegionSheet({isOpen, onClose}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {unitSystem, currency, firstWeekday} = useCompany();
  const {data: options} = useRegionalOptions();
  const weekdays = useWeekdayOptions();
  const {confirmRegion, isSaving} = useRegionConfirmation(onClose);
  const valueTexts = {
    unitSystem: t(`companyForm.unitSystems.${unitSystem}`),
    currency: getOptionLabel(options?.currencies, currency),
    firstWeekday: getOptionLabel(weekdays, String(firstWeekday)),
  };

  function openCompanyForm(): void {
    onClose();
    navigation.navigate('CompanyForm');
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('setup.steps.region')}
      message={t('setup.regionMessage')}
      confirmButton={{
        label: t('setup.confirmRegion'),
        isBusy: isSaving,
        onPress: confirmRegion,
      }}>
      <RowCard>
        {FIELD_NAMES.map(name => (
          <ListRow
            key={name}
            title={t(`companyForm.${name}`)}
            subtitle={valueTexts[name]}
            onPress={openCompanyForm}
          />
        ))}
      </RowCard>
    </ConfirmSheet>
  );
}
