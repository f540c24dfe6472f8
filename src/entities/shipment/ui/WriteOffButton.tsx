import type {Box} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {Button} from '@/shared/ui/Button';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {useBoxWriteOff} from '../model/useBoxWriteOff';

export function WriteOffButton({
  box: {id, barcode},
}: {
  box: Pick<Box, 'id' | 'barcode'>;
}): ReactElement {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const {writeOffBox, isSaving} = useBoxWriteOff(id, sheet.close);
  return (
    <>
      <Button
        variant="text"
        label={t('writeOff.open', {barcode})}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('writeOff.title', {barcode})}
        message={t('writeOff.message')}
        confirmButton={{
          variant: 'danger',
          label: t('writeOff.action'),
          isBusy: isSaving,
          onPress: writeOffBox,
        }}
      />
    </>
  );
}
