import {LOCALES} from '@tramo/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLocale} from '@/shared/i18n/useLocale';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {usePermission, usePreference} from '@/shared/services/storeHooks';
import {MAP_APPS, THEMES} from '@/shared/store/preferenceStore';
import {RowCard} from '@/shared/ui/Card';
import type {IconName} from '@/shared/ui/Icon';
import {OptionSheet, type OptionListProps} from '@/shared/ui/OptionSheet';
import {Section} from '@/shared/ui/Section';
import {SettingsRow} from './SettingsRow';

function PreferenceRow<Value extends string>({
  icon,
  title,
  ...listProps
}: OptionListProps<Value> & {icon: IconName; title: string}): ReactElement {
  const sheet = useDisclosure();
  const selectedOption = listProps.options.find(
    option => option.value === listProps.value,
  );
  return (
    <>
      <SettingsRow
        icon={icon}
        title={title}
        subtitle={selectedOption?.label}
        onPress={sheet.open}
      />
      <OptionSheet
        {...listProps}
        title={title}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}

export function PreferenceSection(): ReactElement {
  const {t} = useTranslation();
  const locale = useLocale();
  const [, setLanguage] = usePreference('language');
  const [theme, setTheme] = usePreference('theme');
  const [mapApp, setMapApp] = usePreference('mapApp');
  const isDriver = usePermission('recordProof');

  return (
    <Section title={t('settings.preferences')}>
      <RowCard>
        <PreferenceRow
          icon="translate"
          title={t('settings.language')}
          options={LOCALES.map(value => ({
            value,
            label: t(`settings.languages.${value}`),
          }))}
          value={locale}
          onChange={setLanguage}
        />
        <PreferenceRow
          icon="theme-light-dark"
          title={t('settings.theme')}
          options={THEMES.map(value => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          value={theme}
          onChange={setTheme}
        />
        {isDriver && (
          <PreferenceRow
            icon="navigation-variant-outline"
            title={t('settings.mapApp')}
            options={MAP_APPS.map(value => ({
              value,
              label: t(`settings.mapApps.${value}`),
            }))}
            value={mapApp}
            onChange={setMapApp}
          />
        )}
      </RowCard>
    </Section>
  );
}
