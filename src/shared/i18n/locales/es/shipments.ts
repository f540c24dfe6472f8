import type * as en from '../en/shipments';

export const shipments: typeof en.shipments = {
  shipmentField: {
    trackingCode: 'Número de rastreo',
    recipientName: 'Destinatario',
    phone: 'Teléfono',
    addressText: 'Dirección',
    postalCode: 'Código postal',
    weightLb: 'Peso (lb)',
    volumeFt3: 'Volumen (ft³)',
    boxCount: 'Cajas',
    notes: 'Notas',
  },
  shipmentType: {
    delivery: 'Entrega',
    pickup: 'Recogida',
  },
  shipmentState: {
    manifested: 'Por recibir',
    received: 'Recibido',
    routed: 'Asignado',
    loaded: 'Cargado',
    out: 'En ruta',
    delivered: 'Entregado',
    failed: 'Fallido',
    returned: 'Devuelto',
    picked: 'Recogido',
    canceled: 'Cancelado',
  },
  precision: {
    exact: 'Exacta',
    street: 'Calle',
    manual: 'Manual',
    area: 'Área',
    approximate: 'Aproximada',
    none: 'Sin ubicación',
  },
  shipment: {
    noZone: 'Sin zona',
    boxOfTotal: 'Caja {{number}} de {{total}}',
  },
  shipmentList: {
    allStates: 'Todos',
    emptyTitle: 'No hay envíos aquí',
    emptyMessage: 'Importa el archivo de un cliente para añadir envíos.',
  },
  errors: {
    code_in_use: 'Otro envío ya usa el código {{code}}.',
    invalid_shipment_state:
      'El envío {{trackingCode}} cambió y ya no permite hacer esto.',
  },
};
