import type {Locale} from '@tramo/domain';
import {ENGLISH_TEXT} from './englishText.ts';
import {SPANISH_TEXT} from './spanishText.ts';

export type PageText = typeof ENGLISH_TEXT;

export const PAGE_TEXT: Record<Locale, PageText> = {
  en: ENGLISH_TEXT,
  es: SPANISH_TEXT,
};
