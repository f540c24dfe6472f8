import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {usePermission} from '@/shared/services/storeHooks';
import {Banner} from '@/shared/ui/Banner';
import {FormCard} from '@/shared/ui/FormCard';
import {FormScreen, type FormScreenProps} from '@/shared/ui/FormScreen';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';

export interface SettingsFormScreenProps extends FormScreenProps {
  /** Replaces the fields for a role that may read the settings but not change them. */
  readOnlyContent: ReactNode;
}

export function SettingsFormScreen({
  readOnlyContent,
  ...screenProps
}: SettingsFormScreenProps): ReactElement {
  const {t} = useTranslation();
  const canEdit = usePermission('editSettings');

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
  return <FormScreen {...screenProps} />;
}
