import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '@/shared/navigation/screens';
import {RowCard} from '@/shared/ui/Card';
import {Section} from '@/shared/ui/Section';
import {SettingsRow} from './SettingsRow';

export function AdministrationSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Section title={t('administration.title')}>
      <RowCard>
        <SettingsRow
          icon="history"
          title={t('activity.title')}
          subtitle={t('activity.subtitle')}
          onPress={() => navigation.navigate('Activity')}
        />
        <SettingsRow
          icon="delete-clock-outline"
          title={t('retention.title')}
          subtitle={t('retention.subtitle')}
          onPress={() => navigation.navigate('Retention')}
        />
        <SettingsRow
          icon="account-remove-outline"
          title={t('erasure.title')}
          subtitle={t('erasure.subtitle')}
          onPress={() => navigation.navigate('EraseRecipient', {})}
        />
      </RowCard>
    </Section>
  );
}
