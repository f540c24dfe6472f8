import {
  formatMoney,
  PAYMENT_METHOD_TEXT,
  type Collection,
  type Locale,
} from '@tramo/domain';
import {getLocaleTag} from '../../platform/documents/pdfStyle.ts';

const ENGLISH_TEXT = {
  payment: 'Payment',
  collections: 'Collections',
  collected: 'Collected on delivery',
  method: 'Method',
  refund: 'Reversal',
  partialList:
    'These are the first collections. The Excel export lists them all.',
  shortage: 'Cash shortage',
  net: {client: 'Net due to the client', company: 'Net due from the client'},
};

export const CASH_TEXT: Record<Locale, typeof ENGLISH_TEXT> = {
  en: ENGLISH_TEXT,
  es: {
    payment: 'Pago',
    collections: 'Cobros',
    collected: 'Cobrado contra entrega',
    method: 'Forma de pago',
    refund: 'Reversión',
    partialList:
      'Estos son los primeros cobros. El archivo de Excel los incluye todos.',
    shortage: 'Faltante de efectivo',
    net: {
      client: 'Neto a favor del cliente',
      company: 'Neto a cargo del cliente',
    },
  },
};

/** Returns "$45.50 · Cash". */
export function describeCollection(
  {amount, currency, method}: Collection,
  locale: Locale,
  country: string,
): string {
  return `${formatMoney(amount, currency, getLocaleTag(locale, country))} · ${PAYMENT_METHOD_TEXT[locale][method]}`;
}
