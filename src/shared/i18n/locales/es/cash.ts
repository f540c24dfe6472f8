import {PAYMENT_METHOD_TEXT} from '@tramo/domain';
import type * as en from '../en/cash';

export const cash: typeof en.cash = {
  payment: {
    method: PAYMENT_METHOD_TEXT.es,
    methodMissing: 'Elige la forma de pago.',
    otherAmount: 'Otro monto',
    fullAmount: 'Monto completo',
    amount: 'Monto pagado',
    amountHint: 'Escribe 0 si no hubo pago.',
    amountInvalid: 'Escribe un monto con 2 decimales como máximo.',
    note: 'Por qué el monto es distinto',
    none: 'Sin pago',
    due: 'A cobrar {{amount}}',
    collected: 'Cobrado: {{amount}}',
    returned: 'Se devolvió el dinero.',
    correctedTo: 'Corregido a {{payment}}',
    corrected: 'Pago corregido',
    correctionMessage:
      'Indica lo que realmente se pagó. El saldo del chofer y la liquidación del cliente se ajustan.',
    count_one: '{{count, number}} pago',
    count_other: '{{count, number}} pagos',
    routeCount_one: '{{count, number}} pago en esta ruta',
    routeCount_other: '{{count, number}} pagos en esta ruta',
    undoMessage:
      'Como hubo un pago, decide la oficina. Mientras tanto, la parada sigue terminada y el pago sigue registrado.',
    undoAction: 'Pedir a la oficina',
    undoRequested: 'Guardado para que decida la oficina',
  },
  refund: {
    question: '¿Se devolvió el dinero?',
    missing: 'Elige qué pasó con el dinero.',
    driver: {
      label: 'Lo devolvió el chofer, o nunca se cobró',
      description: 'Sale del saldo del chofer y queda por cobrar.',
    },
    office: {
      label: 'Lo devolvió la oficina',
      description: 'Ningún saldo de chofer cambia y queda por cobrar.',
    },
    nobody: {
      label: 'No se devolvió',
      description: 'El pago se mantiene y no se cobra otra vez.',
    },
  },
  cash: {
    money: 'Dinero',
    carried: '{{amount}} por depositar',
    toHandIn: 'Efectivo y cheques por depositar',
    electronic: 'Pagado con móvil o tarjeta',
    negativeBalance:
      'Se depositó más de lo cobrado. Se abona a los próximos pagos.',
    withDrivers: 'Con los choferes',
    showAllDrivers: 'Ver todos los choferes',
    entries: 'Movimientos',
    entry: {
      collection: 'Pago',
      refund: 'Reversión de pago',
      deposit: 'Depósito',
      deposit_reversal: 'Reversión de depósito',
      deduction: 'Descontado en liquidación',
    },
    reversed: 'Revertido',
    counter: 'Mostrador',
    recordedBy: 'Registrado por {{name}}',
    emptyTitle: 'No hay pagos',
    emptyMessage: 'Aquí aparece el dinero cobrado contra entrega.',
  },
  deposit: {
    action: 'Registrar depósito',
    message: 'Cuenta el efectivo y los cheques que entrega {{driverName}}.',
    amount: 'Monto depositado',
    all: 'Todo: {{amount}}',
    short: {
      title: 'Faltan {{amount}}',
      message: 'Quedan en el saldo de {{driverName}}.',
    },
    over: {
      title: 'Sobran {{amount}}',
      message:
        'Quedan a favor de {{driverName}}. Su teléfono puede tener pagos sin subir.',
    },
    done: 'Depósito registrado',
  },
  cashReversal: {
    deposit: {
      title: '¿Revertir este depósito?',
      message:
        '{{amount}} vuelven al saldo del chofer. Ambos movimientos quedan en el historial.',
      action: 'Revertir el depósito',
    },
    collection: {
      title: '¿Se devolvió este pago?',
      message:
        'Se restan {{amount}} de los cobros del cliente. Ambos movimientos quedan en el historial.',
      action: 'Registrar reembolso',
    },
  },
  shortage: {
    title: '{{amount}} sin depositar',
    message:
      'Si lo descuentas, sale del saldo del chofer al cerrar esta liquidación.',
    deduct: 'Descontar {{amount}}',
  },
  collections: {
    title: 'Cobrado contra entrega',
    net: {
      client: 'Neto a favor del cliente',
      company: 'Neto a cargo del cliente',
    },
  },
  errors: {
    cash_entry_not_reversible:
      'Este movimiento ya se revirtió o no se puede revertir.',
    cash_deduction_too_large:
      'El descuento de efectivo supera lo que el chofer debe ahora. Elimínalo de los ajustes y descuenta de nuevo.',
    settlement_collections_changed:
      'Los cobros cambiaron. Revísalos y cierra de nuevo.',
    payment_not_in_handover:
      'Un pago es de un envío que este destinatario no se lleva.',
  },
};
