import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppNavigation} from '@/shared/navigation/screens';
import {RowCard} from '@/shared/ui/Card';
import {Section} from '@/shared/ui/Section';
import {SettingsRow} from './SettingsRow';

export function IntegrationSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Section title={t('integrations.title')}>
      <RowCard>
        <SettingsRow
          icon="key-outline"
          title={t('apiKeys.title')}
          subtitle={t('apiKeys.subtitle')}
          onPress={() => navigation.navigate('ApiKeyList')}
        />
        <SettingsRow
          icon="webhook"
          title={t('webhooks.title')}
          subtitle={t('webhooks.subtitle')}
          onPress={() => navigation.navigate('WebhookList')}
        />
      </RowCard>
    </Section>
  );
}
