import type * as en from '../en/periodEnd';

export const periodEnd: typeof en.periodEnd = {
  closeAll: {
    open: 'Cerrar todas',
    title_one: '¿Cerrar {{count, number}} liquidación?',
    title_other: '¿Cerrar {{count, number}} liquidaciones?',
    message:
      'Cada una se cierra con el total que ves, y después no se puede cambiar ni reabrir.',
    confirm_one: 'Cerrar {{count, number}} liquidación',
    confirm_other: 'Cerrar {{count, number}} liquidaciones',
    progress: 'Cerrando {{position, number}} de {{total, number}}',
    noneReadyTitle: 'Ninguna está lista para cerrar',
    noneReadyMessage:
      'Abre cada una para corregirla o cerrarla con su advertencia.',
    flagged: 'Quedan abiertas',
    resultTitle_one: '{{count, number}} liquidación cerrada',
    resultTitle_other: '{{count, number}} liquidaciones cerradas',
    done: 'Listo',
  },
  periodExport: {
    title: 'Exportar para el contador',
    message:
      'Un solo libro con las liquidaciones cerradas que terminan en el período y sus conceptos.',
  },
  paymentStatus: {
    all: 'Todas',
    paid: 'Pagada',
    unpaid: 'Sin pagar',
    paidOn: 'Marcada el {{date}}',
    unpaidHint: 'Actívalo cuando se haga el pago.',
    nonePendingTitle: 'No hay nada sin pagar',
    nonePendingMessage:
      'Una liquidación cerrada sigue aquí hasta que la marques como pagada.',
  },
  payEstimate: {
    title: 'Este período hasta hoy',
    badge: 'Estimado',
    hint: 'Antes de ajustes. Puede cambiar hasta que la oficina cierre tu liquidación.',
  },
  billingDetails: {
    title: 'Datos de facturación',
    purpose: {
      company:
        'Se imprimen en las prefacturas y los estados de cuenta. Los ya cerrados no cambian.',
      client:
        'Se imprimen en las prefacturas de este cliente. Las ya cerradas no cambian.',
    },
    field: {
      legalName: 'Razón social',
      address: 'Dirección',
      taxNumber: 'Número fiscal',
      phone: 'Teléfono',
      email: 'Correo',
      terms: 'Condiciones de pago',
    },
  },
  errors: {
    settlement_has_warnings:
      'Tiene una advertencia nueva. Ábrela para revisarla.',
    settlement_not_closed:
      'Cierra la liquidación antes de marcarla como pagada.',
    too_many_settlements:
      'Un libro admite hasta {{limit, number}} liquidaciones. Elige un período más corto.',
  },
};
