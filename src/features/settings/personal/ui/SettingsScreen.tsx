import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {APP_VERSION} from '@/shared/lib/appVersion';
import {useAppNavigation} from '@/shared/navigation/screens';
import {useSession} from '@/shared/services/SessionContext';
import {usePermission} from '@/shared/services/storeHooks';
import {AppText} from '@/shared/ui/AppText';
import {Avatar} from '@/shared/ui/Avatar';
import {RowCard} from '@/shared/ui/Card';
import {ListRow} from '@/shared/ui/ListRow';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {AdministrationSection} from './AdministrationSection';
import {CompanySection} from './CompanySection';
import {IntegrationSection} from './IntegrationSection';
import {PreferenceSection} from './PreferenceSection';
import {PublicPagesSection} from './PublicPagesSection';
import {SettingsRow} from './SettingsRow';
import {SignOutButton} from './SignOutButton';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const {user} = useSession();
  const navigation = useAppNavigation();
  const canReadSettings = usePermission('readSettings');
  const canEditSettings = usePermission('editSettings');

  return (
    <Screen title={t('menu.Settings')}>
      <ScrollBody>
        <RowCard>
          <ListRow
            leading={<Avatar name={user.name} />}
            title={user.name}
            subtitle={`${t(`role.${user.role}`)}\n${user.email}`}
          />
          <SettingsRow
            icon="lock-outline"
            title={t('password.change')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        </RowCard>
        {canReadSettings && <CompanySection />}
        {canReadSettings && <PublicPagesSection />}
        {canEditSettings && <IntegrationSection />}
        {canEditSettings && <AdministrationSection />}
        <PreferenceSection />
        <SignOutButton />
        <AppText size="small" color="muted" align="center">
          {t('settings.version', {version: APP_VERSION})}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}
