import {getElement, type Handover, type RecipientType} from '@tramo/domain';
import {useState, type ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {SignatureCard} from '@/entities/proof/ui/SignatureCard';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {DiscardGuard} from '@/shared/ui/DiscardGuard';
import {FieldError} from '@/shared/ui/Field';
import {FormTextField} from '@/shared/ui/formFields';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {Section} from '@/shared/ui/Section';
import {describeSelections} from '../model/describeSelections';
import {useCounterPayments} from '../model/useCounterPayments';
import {useHandoverForm} from '../model/useHandoverForm';
import type {HandoverScans} from '../model/useHandoverScans';
import {CounterPaymentFields} from './CounterPaymentFields';

interface SignatureStepProps {
  scans: HandoverScans;
  recipientType: RecipientType;
  onBack: () => void;
  onSaved: (handover: Handover) => void;
}

export function SignatureStep({
  scans: {selections, boxIds},
  recipientType,
  onBack,
  onSaved,
}: SignatureStepProps): ReactElement {
  const {t} = useTranslation();
  const {recipientName, clientName} = getElement(selections, 0).shipment;
  const initialName = recipientType === 'customer' ? recipientName : '';
  const payments = useCounterPayments(
    recipientType === 'customer'
      ? selections.map(({shipment}) => shipment)
      : [],
  );
  const form = useHandoverForm(
    {recipientType, boxIds, receiverName: initialName, ...payments.fields},
    onSaved,
  );
  const {receiverName = '', signature} = useWatch({control: form.control});
  const [isDrawing, setIsDrawing] = useState(false);
  const isDirty =
    receiverName !== initialName || signature !== undefined || payments.isDirty;

  function submitHandover(): void {
    if (payments.validatePayments()) {
      form.submitForm();
    }
  }

  return (
    <Screen
      title={t(`handover.${recipientType}.title`)}
      subtitle={describeSelections(t, selections)}
      footer={
        <>
          {payments.error ? <FieldError message={payments.error} /> : null}
          {form.isSignatureMissing && (
            <FieldError message={t('handover.signatureRequired')} />
          )}
          <Button
            icon="check"
            label={t('handover.confirm', {count: boxIds.length})}
            isBusy={form.isSaving}
            onPress={submitHandover}
          />
        </>
      }>
      <ScrollBody scrollEnabled={!isDrawing}>
        <Banner
          tone="brand"
          icon="information-outline"
          title={t(`handover.${recipientType}.heading`, {clientName})}
          message={t(`handover.${recipientType}.message`)}
        />
        <FormTextField
          control={form.control}
          name="receiverName"
          label={t('handover.receiverName')}
          autoCapitalize="words"
          autoFocus={initialName === ''}
        />
        <CounterPaymentFields payments={payments} />
        <Section title={t('mediaKind.signature')}>
          <SignatureCard
            signerName={signature ? receiverName.trim() : null}
            onChange={form.setSignature}
            onDrawingChange={setIsDrawing}
          />
        </Section>
      </ScrollBody>
      <DiscardGuard isDirty={isDirty} isSaving={false} onBack={onBack} />
    </Screen>
  );
}
