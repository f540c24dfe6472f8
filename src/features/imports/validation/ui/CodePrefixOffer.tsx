import {applyCodePrefix, type ImportBatch} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {FormTextField} from '@/shared/ui/formFields';
import {useCodePrefixForm} from '../model/useCodePrefixForm';

/** Shows when a row's code belongs to another client, and a prefix would tell the two apart. */
export function CodePrefixOffer({
  batch,
}: {
  batch: ImportBatch;
}): ReactElement | null {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const {control, isSaving, submitForm} = useCodePrefixForm(batch, sheet.close);
  const codePrefix = useWatch({control, name: 'codePrefix'});
  const collision = batch.errors.find(error => error.needsCodePrefix);
  if (!collision) {
    return null;
  }
  const {clientName} = batch;
  const example = applyCodePrefix(
    {trackingCode: collision.value},
    codePrefix.trim(),
  );

  return (
    <Banner
      tone="warning"
      icon="tag-multiple-outline"
      title={t('codePrefix.offerTitle')}
      message={t('codePrefix.offerMessage', {
        clientName,
        ownerName: collision.clientName,
      })}>
      <Button
        variant="outline"
        label={t('codePrefix.add')}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('codePrefix.sheetTitle', {clientName})}
        message={t('codePrefix.sheetMessage')}
        confirmButton={{
          label: t('codePrefix.confirm'),
          isBusy: isSaving,
          onPress: submitForm,
        }}>
        <FormTextField
          control={control}
          name="codePrefix"
          label={t('codePrefix.label')}
          hint={t('codePrefix.example', {
            code: collision.value,
            prefixedCode: example.trackingCode,
          })}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </ConfirmSheet>
    </Banner>
  );
}
