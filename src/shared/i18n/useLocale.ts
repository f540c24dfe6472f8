import type {Locale} from '@tramo/domain';
import {useTranslation} from 'react-i18next';

export function useLocale(): Locale {
  return useTranslation().i18n.language as Locale;
}
