import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {usePermission} from '@/shared/services/storeHooks';
import {Banner} from '@/shared/ui/Banner';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {FormCard} from '@/shared/ui/FormCard';
import {FormScreen, type FormScreenProps} from '@/shared/ui/FormScreen';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import type {EffectConfirmation} from '../model/useEffectConfirmation';
import {EffectBanners} from './EffectBanners';

export interface SettingsFormScreenProps extends FormScreenProps {
  form: FormScreenProps['form'] & {confirmation?: EffectConfirmation};
  /** Replaces the fields for a role that may read the settings but not change them. */
  readOnlyContent: ReactNode;
}

export function SettingsFormScreen({
  readOnlyContent,
  children,
  ...screenProps
}: SettingsFormScreenProps): ReactElement {
  const {t} = useTranslation();
  const canEdit = usePermission('editSettings');
  const {confirmation} = screenProps.form;

  if (!canEdit) {
    return (
      <Screen title={screenProps.title} subtitle={screenProps.subtitle}>
        <ScrollBody>
          <FormCard>{readOnlyContent}</FormCard>
          <Banner
            tone="neutral"
            icon="lock-outline"
            title={t('records.readOnly')}
          />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <FormScreen {...screenProps}>
      {children}
      {confirmation && (
        <ConfirmSheet
          isOpen={confirmation.sheet.isOpen}
          onClose={confirmation.sheet.close}
          title={t('settingEffects.title')}
          message={t('settingEffects.message')}
          cancelLabel={t('common.keepEditing')}
          confirmButton={{
            label: t('common.save'),
            onPress: confirmation.confirmSave,
          }}>
          <EffectBanners effects={confirmation.effects} />
        </ConfirmSheet>
      )}
    </FormScreen>
  );
}
