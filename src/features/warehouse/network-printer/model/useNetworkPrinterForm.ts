import {useState} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {connectToPrinter} from '@/entities/label/model/connectToPrinter';
import {parsePrinterAddress} from '@/entities/label/model/parsePrinterAddress';
import {useAction} from '@/shared/api/mutationHooks';
import type {FormSubmission} from '@/shared/api/useApiForm';
import {createUserMessage, useSchemaForm} from '@/shared/lib/useSchemaForm';
import {useExitAfterRender} from '@/shared/navigation/useExitAfterRender';
import {useServices} from '@/shared/services/AppServices';
import {usePreference} from '@/shared/services/storeHooks';
import {
  networkPrinterSchema,
  type NetworkPrinter,
} from '@/shared/store/preferenceStore';
import {buildTestLabel} from './buildTestLabel';

const NEW_PRINTER: NetworkPrinter = {
  address: '',
  dpi: 203,
  confirmsLabels: true,
};

interface NetworkPrinterForm extends FormSubmission {
  control: Control<NetworkPrinter>;
  printTestLabel: () => void;
  testPrint: {isPending: boolean; isSuccess: boolean; error: Error | null};
}

/** Saving also selects the network label mode. */
export function useNetworkPrinterForm(): NetworkPrinterForm {
  const {t} = useTranslation();
  const {device, preferenceStore} = useServices();
  const [savedPrinter] = usePreference('networkPrinter');
  const [isSaved, setIsSaved] = useState(false);
  const {control, handleSubmit, formState} = useSchemaForm(
    networkPrinterSchema.refine(
      ({address}) => parsePrinterAddress(address) !== null,
      {
        path: ['address'],
        ...createUserMessage(t('networkPrinter.invalidAddress')),
      },
    ),
    savedPrinter ?? NEW_PRINTER,
  );

  const testPrint = useAction(
    async (printer: NetworkPrinter) => {
      const {printLabel, close} = await connectToPrinter(
        device.tcpClient,
        printer,
      );
      await printLabel(buildTestLabel(printer.dpi)).finally(close);
    },
    // The screen shows the error in a banner.
    {onError: () => undefined},
  );

  function savePrinter(networkPrinter: NetworkPrinter): void {
    preferenceStore
      .getState()
      .updatePreferences({networkPrinter, labelMode: 'network'});
    setIsSaved(true);
  }

  useExitAfterRender(isSaved, t('networkPrinter.saved'));

  return {
    control,
    isDirty: formState.isDirty,
    isSaving: isSaved,
    hasErrors: Object.keys(formState.errors).length > 0,
    submitForm: () => void handleSubmit(savePrinter)(),
    printTestLabel: () =>
      void handleSubmit(printer => testPrint.mutate(printer))(),
    testPrint,
  };
}
