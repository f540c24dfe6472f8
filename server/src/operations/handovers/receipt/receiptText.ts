import type {Locale} from '@tramo/domain';

const ENGLISH_TEXT = {
  title: {
    customer: 'Counter delivery receipt',
    client: 'Client handover receipt',
  },
  shipments: 'Shipments',
  outcome: {
    delivered: 'Delivered',
    returned: 'Returned',
    picked: 'Pickup',
    voided: 'Voided',
  },
  voidWarning: 'This receipt is not valid for the shipments marked as voided.',
};

export const RECEIPT_TEXT: Record<Locale, typeof ENGLISH_TEXT> = {
  en: ENGLISH_TEXT,
  es: {
    title: {
      customer: 'Recibo de entrega en mostrador',
      client: 'Recibo de entrega al cliente',
    },
    shipments: 'Envíos',
    outcome: {
      delivered: 'Entregado',
      returned: 'Devuelto',
      picked: 'Recogida',
      voided: 'Anulado',
    },
    voidWarning:
      'Este recibo no es válido para los envíos marcados como anulados.',
  },
};
