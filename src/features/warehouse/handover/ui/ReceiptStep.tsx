import type {Handover} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useReceipt} from '@/entities/handover/model/useReceipt';
import {useAppNavigation} from '@/shared/navigation/screens';
import {Button} from '@/shared/ui/Button';
import {EmptyState} from '@/shared/ui/EmptyState';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {describeSelections} from '../model/describeSelections';

export function ReceiptStep({handover}: {handover: Handover}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const receipt = useReceipt(handover);
  const {recipientType, receiverName, items} = handover;

  return (
    <Screen
      title={t(`handover.${recipientType}.title`)}
      footer={
        <>
          <Button
            variant="outline"
            label={t('common.close')}
            onPress={() => navigation.goBack()}
          />
          <Button
            icon="share-variant"
            label={t('handover.shareReceipt')}
            isBusy={receipt.isSharing}
            onPress={receipt.shareReceipt}
          />
        </>
      }>
      <ScrollBody>
        <EmptyState
          tone="success"
          icon="check"
          title={t('handover.done', {name: receiverName})}
          message={describeSelections(t, items)}
          action={{
            icon: 'file-pdf-box',
            label: t('handover.viewReceipt'),
            isBusy: receipt.isOpening,
            onPress: receipt.openReceipt,
          }}
        />
      </ScrollBody>
    </Screen>
  );
}
