import {localeQuerySchema, LOCALES, type Locale} from '@tramo/domain';
import type {Request} from 'express';

/** Prefers the language that the reader chose, then their browser's. */
export function selectLocale(
  request: Request,
  defaultLocale: Locale = 'es',
): Locale {
  const browserLanguage = request.acceptsLanguages(defaultLocale, ...LOCALES);
  return (
    localeQuerySchema.safeParse(request.query).data?.locale ??
    localeQuerySchema.safeParse(request.cookies).data?.locale ??
    LOCALES.find(locale => locale === browserLanguage) ??
    defaultLocale
  );
}
