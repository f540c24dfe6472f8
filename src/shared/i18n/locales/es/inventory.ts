import {INVENTORY_STATUS_NAMES} from '@tramo/domain';
import type * as en from '../en/inventory';

export const inventory: typeof en.inventory = {
  inventoryStatus: INVENTORY_STATUS_NAMES.es,
  inventory: {
    oldestFirst: 'Más antiguos primero',
    allClients: 'Todos los clientes',
    daysHeld: '{{dayCount, number}} d',
    boxesOfTotal: '{{count, number}}\u00a0de\u00a0{{total, number}}\u00a0cajas',
    attempt: 'intento {{number}}',
    count: 'Contar',
    exportFileName: 'almacen',
    emptyTitle: 'El almacén está vacío',
    emptyMessage:
      'Una caja aparece aquí desde que se escanea en Recepción hasta que sale.',
    noMatchMessage: 'Nada en el almacén cumple con estos filtros.',
  },
  inventoryCount: {
    title: 'Conteo',
    hint: 'Escanea cada caja de los estantes',
    started: 'Desde el {{time}}',
    progress_one: 'de {{count, number}} caja contada',
    progress_other: 'de {{count, number}} cajas contadas',
    outcomes: {
      counted: 'Contada',
      already_counted: 'Ya contada',
      unexpected: 'Caja sobrante',
    },
    missing: {
      tab: 'Faltantes {{boxCount, number}}',
      message: 'Figura en el almacén y no se ha escaneado.',
      emptyTitle: 'No falta ninguna caja',
      emptyMessage: 'Se contaron todas las cajas que figuran en el almacén.',
    },
    unexpected: {
      tab: 'Sobrantes {{boxCount, number}}',
      message: 'Se escaneó aquí y no figura en el almacén.',
      emptyTitle: 'No sobra ninguna caja',
      emptyMessage:
        'Aquí aparecen las cajas escaneadas que figuran en otro lugar o que no están registradas.',
    },
    actions: {
      count: 'Está aquí',
      countHint: 'Cuenta una caja cuya etiqueta no se puede escanear.',
      report: 'Reportar como faltante',
      reportHint:
        'Su envío sale de su ruta y espera en Revisión hasta que aparezca la caja.',
      receive: 'Recibirla',
      remove: 'Quitar del conteo',
      open: 'Abrir envío',
    },
    reported: '{{barcode}} quedó en Revisión como faltante.',
    finish: 'Terminar conteo',
    finishTitle: '¿Terminar este conteo?',
    finishMessage: 'Los estantes coinciden con los registros.',
    finishWarning_one:
      'Queda {{count, number}} diferencia sin resolver. Su registro no cambia y los escaneos se descartan.',
    finishWarning_other:
      'Quedan {{count, number}} diferencias sin resolver. Sus registros no cambian y los escaneos se descartan.',
    keepCounting: 'Seguir contando',
    finished: 'Conteo terminado',
  },
  handover: {
    title: 'Entregar',
    emptyTitle: 'Escanea las cajas que salen',
    emptyMessage:
      'Para un destinatario en el mostrador, o un cliente que se lleva devoluciones y recogidas.',
    alreadyScanned: 'Ya escaneada',
    remove: 'Quitar {{trackingCode}}',
    recipientQuestion: '¿Quién se las lleva?',
    customer: {
      name: 'Destinatario',
      title: 'Entrega en mostrador',
      heading: 'Cuenta como una entrega',
      message: 'Se le factura al cliente y no se le paga a ningún chofer.',
    },
    client: {
      name: 'Cliente',
      title: 'Entrega al cliente',
      heading: 'Estas cajas van a {{clientName}}',
      message: 'Los envíos sin entregar terminan como devueltos al cliente.',
    },
    receiverName: 'Recibido por',
    signatureRequired: 'Falta la firma de quien se lleva las cajas.',
    confirm_one: 'Entregar {{count, number}} caja',
    confirm_other: 'Entregar {{count, number}} cajas',
    done: 'Entregado a {{name}}',
    receipt: 'Recibo',
    viewReceipt: 'Ver recibo',
    shareReceipt: 'Compartir recibo',
  },
  voidHandover: {
    action: 'Anular entrega',
    title: '¿Anular esta entrega?',
    message: {
      customer:
        'Las cajas vuelven a figurar en el almacén y la entrega ya no se factura. No se puede deshacer.',
      client:
        'Las cajas vuelven a figurar en el almacén y el envío queda como estaba. No se puede deshacer.',
    },
    allItems: 'Los {{itemCount, number}} envíos del recibo',
    done: 'Entrega anulada',
  },
  hold: {
    editAddress: 'Editar dirección',
    lastFailure: 'Última visita: {{reason, failureReason}}',
    for_office: {
      title: 'Retenido',
      message: 'No sale a ruta hasta que la oficina decida en Revisión.',
      sortingTitle: 'Retener',
    },
    for_client: {
      title: 'Por devolver al cliente',
      message: 'Se queda en el almacén hasta que se le entregue al cliente.',
      sortingTitle: 'Al cliente',
    },
    released: 'El envío ya no está retenido',
    dueTomorrow: 'Sale mañana.',
  },
  nextStep: {
    label: 'Qué pasa después',
    retry: {
      name: 'Intentar de nuevo',
      description: 'El envío vuelve a quedar listo para una ruta.',
    },
    hold: {
      name: 'Retener para la oficina',
      description: 'El envío espera en Revisión y no sale a ruta.',
    },
  },
  errors: {
    handover_incomplete:
      '{{trackingCode}} tiene más cajas. Recíbelas y escanéalas todas, o quita el envío.',
    handover_requires_client:
      '{{trackingCode}} está cancelado o es una recogida: solo se le entrega a su cliente.',
    handover_mixed_clients:
      'Hay cajas de varios clientes: {{trackingCode}} es de {{clientName}}. Entrega a un cliente a la vez.',
    handover_already_voided: 'Esta entrega ya está anulada.',
    shipment_handed_over:
      '{{trackingCode}} se entregó en el almacén. Anula primero esa entrega.',
  },
};
