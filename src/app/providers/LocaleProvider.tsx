import type {Locale} from '@tramo/domain';
import {useContext, type ReactElement, type ReactNode} from 'react';
import {I18nextProvider, useTranslation} from 'react-i18next';
import {getFormatters} from '@/shared/i18n/formatters';
import {FormattersContext} from '@/shared/i18n/useFormatters';
import {useServices} from '@/shared/services/AppServices';
import {SessionContext} from '@/shared/services/SessionContext';

export function LocaleProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {i18n} = useServices();
  const {language} = useTranslation(undefined, {i18n}).i18n;
  const company = useContext(SessionContext)?.company;

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={getFormatters(language as Locale, company)}>
        {children}
      </FormattersContext>
    </I18nextProvider>
  );
}
