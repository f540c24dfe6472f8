import {useContext, useMemo, type ReactElement, type ReactNode} from 'react';
import {I18nextProvider, useTranslation} from 'react-i18next';
import {createFormatters} from '@/shared/i18n/createFormatters';
import {FormattersContext} from '@/shared/i18n/useFormatters';
import {useServices} from '@/shared/services/AppServices';
import {SessionContext} from '@/shared/services/SessionContext';

/** Formats follow the user's language as it is written in the company's country. */
export function LocaleProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {i18n} = useServices();
  const {language} = useTranslation(undefined, {i18n}).i18n;
  const country = useContext(SessionContext)?.company.country;
  const formatters = useMemo(
    () => createFormatters(country ? `${language}-${country}` : language),
    [language, country],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
