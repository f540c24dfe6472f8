import type {LoadCorrection} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePermission} from '@/shared/services/storeHooks';
import type {Appearance} from '@/shared/ui/Badge';
import {Banner} from '@/shared/ui/Banner';
import {Button} from '@/shared/ui/Button';
import {IconButton} from '@/shared/ui/IconButton';
import type {OfferedCorrection} from '../model/useLoadCorrection';

const CORRECTION_APPEARANCE: Record<LoadCorrection, Appearance> = {
  unload: {tone: 'warning', icon: 'dolly'},
  put_back: {tone: 'brand', icon: 'package-variant-closed-check'},
  confirm: {tone: 'brand', icon: 'help-circle'},
};

export function LoadCorrectionCard({
  correction: {type, barcode, isSaving, applyCorrection, dismissCorrection},
}: {
  correction: OfferedCorrection;
}): ReactElement {
  const {t} = useTranslation();
  const canApply = usePermission('runOperations') || type !== 'put_back';
  return (
    <Banner
      {...CORRECTION_APPEARANCE[type]}
      title={t(`loadAudit.corrections.${type}.title`, {barcode})}
      message={t(
        canApply
          ? `loadAudit.corrections.${type}.message`
          : 'loadAudit.askToPutBack',
      )}
      trailing={
        <IconButton
          icon="close"
          label={t('scan.dismiss')}
          onPress={dismissCorrection}
        />
      }>
      {canApply && (
        <Button
          icon="check"
          label={t(`loadAudit.corrections.${type}.action`)}
          isBusy={isSaving}
          onPress={applyCorrection}
        />
      )}
    </Banner>
  );
}
