import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '@/shared/services/AppServices';
import {Button} from './Button';

/** Opens the system's settings page for this app, where a denied permission can be granted. */
export function OpenSettingsButton(): ReactElement {
  const {t} = useTranslation();
  const {permissions} = useDevice();
  return (
    <Button
      variant="outline"
      icon="cog-outline"
      label={t('common.openSettings')}
      onPress={() => void permissions.openSettings()}
    />
  );
}
