import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import type {BoxRemoval} from '../model/useShipmentEditForm';

export function BoxRemovalSheet({
  removal: {sheet, boxCount, confirmRemoval},
}: {
  removal: BoxRemoval;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={t('boxRemoval.title', {count: boxCount})}
      message={t('boxRemoval.message')}
      confirmButton={{
        variant: 'danger',
        label: t('boxRemoval.confirm'),
        onPress: confirmRemoval,
      }}
    />
  );
}
