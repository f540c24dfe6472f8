import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '@/shared/navigation/screens';
import {Button} from '@/shared/ui/Button';
import type {ReceivingPrinter} from '../model/useReceivingPrinter';
import {LabelFailureBanner} from './LabelFailureBanner';

interface ReceivingFooterProps {
  /** The selected scan's code, when no box matches it. */
  unknownCode: string | null;
  printer: ReceivingPrinter;
}

export function ReceivingFooter({
  unknownCode,
  printer: {batch, isPrinting, printBatch},
}: ReceivingFooterProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <>
      <LabelFailureBanner batch={batch} />
      {unknownCode === null ? (
        <Button
          icon="printer-outline"
          label={t('labels.printBatch', {count: batch.boxes.length})}
          isBusy={isPrinting}
          onPress={printBatch}
        />
      ) : (
        <Button
          icon="package-variant-closed-plus"
          label={t('unmanifested.create')}
          onPress={() =>
            navigation.navigate('UnmanifestedPackage', {
              scannedCode: unknownCode,
            })
          }
        />
      )}
    </>
  );
}
