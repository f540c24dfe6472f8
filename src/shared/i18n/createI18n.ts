import type {Locale} from '@tramo/domain';
import {createInstance, type i18n} from 'i18next';
import {getFormatters, type Formatters, type Region} from './formatters';
import {en} from './locales/en';
import {es} from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export function createI18n(
  language: Locale,
  getRegion: () => Region | undefined,
): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: {en: {translation: en}, es: {translation: es}},
    initAsync: false,
    interpolation: {escapeValue: false},
  });

  function getCurrentFormatters(): Formatters {
    return getFormatters(instance.language as Locale, getRegion());
  }

  // The built-in format knows only the language, and Spanish groups digits differently by country.
  instance.services.formatter?.add('number', (value: number) =>
    getCurrentFormatters().formatNumber(value),
  );
  instance.services.formatter?.add('failureReason', (reason: string | null) =>
    getCurrentFormatters().formatFailureReason(reason),
  );
  return instance;
}
