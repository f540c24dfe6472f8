import type * as en from '../en/warehouse';

export const warehouse: typeof en.warehouse = {
  scan: {
    placeholder: 'Escanea o escribe el código',
    openCamera: 'Escanear con la cámara',
    closeCamera: 'Cerrar la cámara',
    torch: 'Linterna',
    aim: 'Apunta al código de barras',
    cameraUnavailable: 'La cámara no está disponible',
    cameraUnavailableMessage:
      'Aún puedes escribir los códigos o usar un escáner de mano.',
    muteSound: 'Silenciar',
    unmuteSound: 'Activar sonido',
    unknownCode: 'Código desconocido',
    rejected: 'No aceptada',
  },
  receiving: {
    outcomes: {
      received: 'Caja recibida',
      already_received: 'Ya recibida',
      confirmation_required: '¿Es esta caja?',
      set_aside: 'Pon esta caja aparte',
    },
    zone: 'Zona',
    confirmBox: 'Sí, recibirla',
    reprint: 'Reimprimir',
    progress: 'de {{total}} cajas recibidas',
    remaining_one: 'Falta {{count}}',
    remaining_other: 'Faltan {{count}}',
    recentScans: 'Escaneos recientes',
    notReceived: 'No recibida',
    emptyTitle: 'Listo para escanear',
    emptyMessage:
      'Escanea cada caja al llegar. Aquí verás su zona y se imprimirá su etiqueta.',
  },
  loadAudit: {
    title: 'Auditoría de carga',
    placeholder: 'Escanea la próxima caja',
    outcomes: {
      loaded: 'Cargada para la parada',
      already_loaded: 'Ya cargada para la parada',
    },
    progress: '{{loaded}} de {{total}}',
    loaded: 'cargadas',
    missing_one: 'Falta {{count}}',
    missing_other: 'Faltan {{count}}',
    complete: 'Completa',
    missingBoxes: 'Cajas que faltan',
    lastStopFirst: 'Última parada primero',
    dispatchBlocked_one: 'Despachar · falta {{count}} caja',
    dispatchBlocked_other: 'Despachar · faltan {{count}} cajas',
  },
  errors: {
    unknown_code: 'No está en ningún manifiesto. No cambió nada.',
    box_on_other_route:
      'Esta caja va en la ruta {{routeNumber}}, con {{driverName}}.',
    box_not_on_route: 'Esta caja no está en ninguna ruta.',
    box_barcode_required:
      'Este envío tiene {{boxCount}} cajas. Escanea la etiqueta de cada una.',
  },
};
