import type * as en from '../en/doorstep';

export const doorstep: typeof en.doorstep = {
  partialDelivery: {
    delivered: '{{count, number}} de {{total, number}} cajas entregadas',
    undeliveredBox: 'Sin entregar: {{code}} ({{reason, failureReason}})',
    remainder_one: '{{count, number}} caja sigue como {{trackingCode}}.',
    remainder_other: '{{count, number}} cajas siguen como {{trackingCode}}.',
    remainderOf: 'Resto del envío {{trackingCode}}',
    open: 'Abrir {{trackingCode}}',
    boxes: 'Cajas · {{count, number}} de {{total, number}}',
    returns: '{{reason, failureReason}} · regresa al almacén',
    reasonQuestion: '¿Por qué no se entrega esta caja?',
    save: 'Entregar {{count, number}} de {{total, number}} cajas',
  },
  doorScan: {
    start: 'Escanear',
    stop: 'Dejar de escanear',
    findStop: 'Escanear una caja',
    status: {
      scanned: 'Escaneada',
      unreadable: 'Marcada a mano',
      awaiting_scan: 'Escanea su etiqueta',
    },
    tickByHand: 'Etiqueta ilegible: entregarla',
    scannedBoxes: 'Escaneado: {{codes}}',
    unreadableBoxes: 'Marcado a mano: {{codes}}',
    wrongStop: 'Caja equivocada: {{code}} es de la parada {{seq}}',
    wrongRoute:
      'Caja equivocada: {{code}} es de la parada {{seq}} de la ruta {{routeNumber}}',
    unknown: '{{code}} no está en tu ruta',
    repeated: 'Esa caja ya está escaneada',
    sharedCode:
      '{{code}} es el código de todo el envío. Escanea la etiqueta de cada caja.',
    notDeparted: '{{code}} es de la parada {{seq}}, que aún no ha salido',
  },
  building: {
    otherStops_one: '{{count, number}} parada más en este edificio',
    otherStops_other: '{{count, number}} paradas más en este edificio',
    add: 'Añadir otras de este edificio ({{count, number}})',
    title: 'También en este edificio',
    selectAll: 'Seleccionar todas',
    leftAtDoor: 'Dejado en la puerta',
  },
  proofUndo: {
    openProof: 'Ver prueba o deshacer',
    action: 'Deshacer',
    title: '¿Deshacer esta prueba?',
    message:
      'La prueba se anula y la parada vuelve a quedar pendiente. Si la oficina ya actuó, decide un gerente.',
    confirm: 'Deshacer la prueba',
    confirmAll: 'Deshacer las {{count, number}} guardadas juntas',
    done: 'Anulación guardada',
    noProofTitle: 'No hay prueba en este teléfono',
    noProofMessage:
      'La oficina completó esta parada, o hace falta conexión para cargar su prueba.',
    status: {
      undone: 'Deshecha por el chofer',
      requested: 'Anulación solicitada',
      declined: 'Anulación denegada',
    },
  },
};
