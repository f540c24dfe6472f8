import type {DriverLimits} from '@tramo/domain';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DriverLimitFields} from '@/entities/party/ui/DriverLimitFields';
import {usePermission} from '@/shared/services/storeHooks';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {FormSwitch} from '@/shared/ui/formFields';
import type {SheetProps} from '@/shared/ui/Sheet';
import type {DriverChoice} from '../model/useDriverChoices';
import {useDriverLimitsForm} from '../model/useDriverLimitsForm';

interface DriverLimitsSheetProps extends SheetProps {
  choice: DriverChoice;
  onApply: (limits: DriverLimits) => void;
}

export function DriverLimitsSheet({
  choice,
  onApply,
  ...sheetProps
}: DriverLimitsSheetProps): ReactElement {
  const {t} = useTranslation();
  const canEditSettings = usePermission('editSettings');
  const {form, isSaving, submitForm} = useDriverLimitsForm(choice, limits => {
    onApply(limits);
    sheetProps.onClose();
  });

  return (
    <ConfirmSheet
      {...sheetProps}
      title={choice.driver.name}
      message={t('planRoutes.limitsMessage')}
      confirmButton={{
        label: t('planRoutes.applyLimits'),
        isBusy: isSaving,
        onPress: submitForm,
      }}>
      <FormProvider {...form}>
        <DriverLimitFields />
      </FormProvider>
      {canEditSettings && (
        <FormSwitch
          control={form.control}
          name="isPermanent"
          label={t('planRoutes.keepLimits')}
        />
      )}
    </ConfirmSheet>
  );
}
