import {PRINTER_DPIS} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {translatePrintError} from '@/entities/label/model/PrinterError';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {Chip} from '@/shared/ui/Chip';
import {Field} from '@/shared/ui/Field';
import {FormCard} from '@/shared/ui/FormCard';
import {FormField, FormSwitch, FormTextField} from '@/shared/ui/formFields';
import {FormScreen} from '@/shared/ui/FormScreen';
import {Row} from '@/shared/ui/layout';
import {useNetworkPrinterForm} from '../model/useNetworkPrinterForm';

export function NetworkPrinterScreen(): ReactElement {
  const {t} = useTranslation();
  const form = useNetworkPrinterForm();
  const {control, testPrint} = form;

  return (
    <FormScreen title={t('labels.modes.network')} form={form}>
      <FormCard>
        <FormTextField
          control={control}
          name="address"
          label={t('networkPrinter.address')}
          hint={t('networkPrinter.addressHint')}
          icon="lan"
          autoCapitalize="none"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
        />
        <FormField control={control} name="dpi">
          {({value, onChange}) => (
            <Field label={t('networkPrinter.resolution')}>
              <Row wrap>
                {PRINTER_DPIS.map(dpi => (
                  <Chip
                    key={dpi}
                    label={`${dpi} dpi`}
                    isSelected={dpi === value}
                    onPress={() => onChange(dpi)}
                  />
                ))}
              </Row>
            </Field>
          )}
        </FormField>
        <FormSwitch
          control={control}
          name="confirmsLabels"
          label={t('networkPrinter.confirmsLabels')}
          hint={t('networkPrinter.confirmsLabelsHint')}
        />
      </FormCard>
      <Button
        variant="outline"
        icon="printer-outline"
        label={t('networkPrinter.printTest')}
        isBusy={testPrint.isPending}
        onPress={form.printTestLabel}
      />
      {testPrint.isSuccess && (
        <Banner
          tone="success"
          icon="printer-check"
          title={t('networkPrinter.testSent')}
          message={t('networkPrinter.testSentMessage')}
        />
      )}
      {testPrint.error && (
        <Banner
          tone="danger"
          icon="printer-alert"
          title={t('networkPrinter.testFailed')}
          message={translatePrintError(t, testPrint.error)}
        />
      )}
    </FormScreen>
  );
}
