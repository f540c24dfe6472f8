import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import type {SheetProps} from '@/shared/ui/Sheet';
import {useLinkReplacement} from '../model/useLinkReplacement';

export function ReplaceLinkSheet({
  shipmentId,
  isOpen,
  onClose,
}: SheetProps & {shipmentId: string}): ReactElement {
  const {t} = useTranslation();
  const {replaceLink, isReplacing} = useLinkReplacement(shipmentId, onClose);
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('trackingLink.replace')}
      message={t('trackingLink.replaceMessage')}
      confirmButton={{
        label: t('trackingLink.confirm'),
        isBusy: isReplacing,
        onPress: replaceLink,
      }}
    />
  );
}
