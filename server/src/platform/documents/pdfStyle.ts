import type {Locale} from '@tramo/domain';

export const PDF_COLORS = {
  text: '#1C2A36',
  muted: '#566470',
  border: '#D9E1EB',
  brand: '#17488F',
  softBrand: '#E4ECF9',
  danger: '#B3172B',
};

/** A document formats its dates and numbers as the company's country does. */
export function getLocaleTag(locale: Locale, country: string): string {
  return `${locale}-${country}`;
}
