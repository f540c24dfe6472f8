import type {Handover} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RefundChoice} from '@/entities/cash/ui/RefundChoice';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {FormField, FormSwitch, FormTextField} from '@/shared/ui/formFields';
import type {SheetProps} from '@/shared/ui/Sheet';
import {useVoidHandoverForm} from '../model/useVoidHandoverForm';

interface VoidHandoverSheetProps extends SheetProps {
  handover: Handover;
  shipmentId: string;
}

export function VoidHandoverSheet({
  handover,
  shipmentId,
  isOpen,
  onClose,
}: VoidHandoverSheetProps): ReactElement {
  const {t} = useTranslation();
  const {recipientType, items} = handover;
  const {control, collections, isSaving, submitForm} = useVoidHandoverForm(
    handover,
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
      {collections.length > 0 && (
        <FormField control={control} name="refundedBy">
          {field => (
            <RefundChoice
              {...field}
              collections={collections}
              refunders={['office']}
            />
          )}
        </FormField>
      )}
    </ConfirmSheet>
  );
}
