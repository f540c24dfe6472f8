import type {Handover} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {FormSwitch, FormTextField} from '@/shared/ui/formFields';
import type {SheetProps} from '@/shared/ui/Sheet';
import {useVoidHandoverForm} from '../model/useVoidHandoverForm';

interface VoidHandoverSheetProps extends SheetProps {
  handover: Handover;
  shipmentId: string;
}

export function VoidHandoverSheet({
  handover: {id, recipientType, items},
  shipmentId,
  isOpen,
  onClose,
}: VoidHandoverSheetProps): ReactElement {
  const {t} = useTranslation();
  const {control, isSaving, submitForm} = useVoidHandoverForm(
    id,
    shipmentId,
    onClose,
  );
  const itemCount = items.filter(item => !item.isVoided).length;

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('voidHandover.title')}
      message={t(`voidHandover.message.${recipientType}`)}
      confirmButton={{
        variant: 'danger',
        label: t('voidHandover.action'),
        isBusy: isSaving,
        onPress: submitForm,
      }}>
      <FormTextField
        control={control}
        name="reason"
        label={t('voidProof.reason')}
      />
      {itemCount > 1 && (
        <FormSwitch
          control={control}
          name="includesAllItems"
          label={t('voidHandover.allItems', {itemCount})}
        />
      )}
    </ConfirmSheet>
  );
}
