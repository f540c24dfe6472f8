import {LOCALES} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '@/shared/services/SessionContext';
import {usePreference} from '@/shared/services/storeHooks';
import {Badge} from '@/shared/ui/Badge';
import {Button} from '@/shared/ui/Button';
import {Card, RowCard} from '@/shared/ui/Card';
import {ListRow} from '@/shared/ui/ListRow';
import {Screen} from '@/shared/ui/Screen';
import {ScrollBody} from '@/shared/ui/ScrollBody';
import {Section} from '@/shared/ui/Section';
import {SelectField} from '@/shared/ui/SelectField';
import {useSignOut} from '../model/useSignOut';

const THEMES = ['system', 'light', 'dark'] as const;

export function SettingsScreen(): ReactElement {
  const {t, i18n} = useTranslation();
  const {user} = useSession();
  const [, setLanguage] = usePreference('language');
  const [theme, setTheme] = usePreference('theme');
  const signOut = useSignOut();

  return (
    <Screen title={t('menu.Settings')}>
      <ScrollBody>
        <RowCard>
          <ListRow
            title={user.name}
            subtitle={user.email}
            trailing={<Badge tone="brand" label={t(`role.${user.role}`)} />}
          />
        </RowCard>
        <Section title={t('settings.preferences')}>
          <Card>
            <SelectField
              label={t('settings.language')}
              icon="translate"
              options={LOCALES.map(value => ({
                value,
                label: t(`settings.languages.${value}`),
              }))}
              value={LOCALES.find(locale => locale === i18n.language)}
              onChange={setLanguage}
            />
            <SelectField
              label={t('settings.theme')}
              icon="theme-light-dark"
              options={THEMES.map(value => ({
                value,
                label: t(`settings.themes.${value}`),
              }))}
              value={theme}
              onChange={setTheme}
            />
          </Card>
        </Section>
        <Button
          variant="outline"
          icon="logout"
          label={t('settings.signOut')}
          onPress={signOut}
        />
      </ScrollBody>
    </Screen>
  );
}
