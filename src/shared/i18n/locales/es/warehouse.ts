import type * as en from '../en/warehouse';

export const warehouse: typeof en.warehouse = {
  scan: {
    placeholder: 'Escanea o escribe',
    showKeyboard: 'Mostrar el teclado',
    hideKeyboard: 'Ocultar el teclado',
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
    otherRoute: 'Ruta equivocada',
    rejected: 'No aceptada',
    dismiss: 'Cerrar aviso',
    sending_one: 'Enviando {{count, number}} escaneo',
    sending_other: 'Enviando {{count, number}} escaneos',
    unsent_one: '{{count, number}} escaneo no llegó al servidor',
    unsent_other: '{{count, number}} escaneos no llegaron al servidor',
    discard: 'Descartar',
    keep: 'Conservar',
    discardQuestion_one:
      '¿Descartar este escaneo? Habrá que escanear su caja otra vez.',
    discardQuestion_other:
      '¿Descartar {{count, number}} escaneos? Habrá que escanear sus cajas otra vez.',
    missing_one: 'Falta {{count, number}}',
    missing_other: 'Faltan {{count, number}}',
    complete: 'Completo',
  },
  receiving: {
    kinds: {
      inbound: 'Caja recibida',
      return: 'Devolución recibida',
      pickup: 'Recogida recibida',
      found: 'Caja encontrada',
    },
    outcomes: {
      already_received: 'Ya recibida',
      confirmation_required: 'Falta confirmar',
      set_aside: 'Ponla aparte',
    },
    zone: 'Zona',
    boxQuestion: '¿Caja {{number}} de {{total, number}}?',
    questions: {
      out_for_delivery:
        'Este envío está en ruta. Si recibes la caja, su parada queda como no intentada.',
      uncollected_pickup:
        'Ningún chofer ha hecho esta recogida. Si recibes sus cajas, queda terminada y no se puede deshacer.',
      link: 'Escaneaste un enlace que solo contiene este código. ¿Es la caja correcta?',
    },
    canceledNotice: 'No sale en ninguna ruta. Apártala para su cliente.',
    setAsideNotice:
      'Esta caja no debería estar aquí. Avisa a un gerente; el escaneo quedó en su historial.',
    attemptNotice: 'Lleva {{attempts}} de {{limit, number}} intentos',
    lastAttemptNotice:
      'No quedan intentos. Guárdala hasta que un gerente decida en Revisión.',
    confirmBox: 'Sí, recibirla',
    undone: '{{barcode}} ya no figura como recibida.',
    progress_one: 'de {{count, number}} caja recibida',
    progress_other: 'de {{count, number}} cajas recibidas',
    remaining_one: 'Falta {{count, number}}',
    remaining_other: 'Faltan {{count, number}}',
    openSummary: 'Resumen',
    recentScans: 'Escaneos recientes',
    notReceived: 'No recibida',
    unknown: 'Desconocido',
    emptyTitle: 'Listo para escanear',
    emptyMessage:
      'Escanea cada caja al llegar: envíos nuevos, devoluciones y recogidas.',
  },
  labels: {
    title: 'Etiquetas',
    modeMessage: 'Elige cómo imprime este teléfono las etiquetas 4x6.',
    modes: {
      each: 'Una por caja',
      batch: 'En lote',
      network: 'Impresora de red',
      none: 'Sin etiquetas',
    },
    modeDescriptions: {
      each: 'La ventana de impresión se abre tras cada escaneo.',
      batch: 'Escanea sin parar y luego imprímelas todas juntas.',
      network: 'Una impresora térmica saca cada etiqueta, sin ventanas.',
      none: 'Para cajas que ya traen una etiqueta que sirve.',
    },
    printed: 'Etiqueta impresa',
    reprint: 'Reimprimir',
    printBatch_one: 'Imprimir {{count, number}} etiqueta',
    printBatch_other: 'Imprimir {{count, number}} etiquetas',
    reprintBatch: 'Reimprimir el último lote',
    discardBatch_one: 'Descartar {{count, number}} etiqueta sin imprimir',
    discardBatch_other: 'Descartar {{count, number}} etiquetas sin imprimir',
    printFailed: 'La impresión no terminó. {{reason}}',
    failed_one: 'Etiqueta de {{code}} pendiente',
    failed_other: '{{count, number}} etiquetas pendientes',
  },
  networkPrinter: {
    configure: 'Ajustes de la impresora',
    address: 'Dirección de la impresora',
    addressHint:
      'La dirección IP de una impresora ZPL, como una Zebra, en el mismo Wi-Fi que este teléfono.',
    invalidAddress:
      'Escribe la dirección IP o el nombre de red de la impresora.',
    resolution: 'Resolución',
    confirmsLabels: 'Confirmar cada etiqueta',
    confirmsLabelsHint:
      'Desactívalo solo si la etiqueta de prueba sale pero nunca se confirma.',
    printTest: 'Imprimir etiqueta de prueba',
    testSent: 'Etiqueta de prueba enviada',
    testSentMessage:
      'Si el marco no sigue los bordes de la etiqueta, elige la otra resolución.',
    testFailed: 'La prueba no terminó',
    saved: 'Las etiquetas ahora salen por esta impresora.',
    failures: {
      unreachable:
        'No hay conexión con la impresora. Revisa que esté encendida, su dirección y el Wi-Fi del teléfono.',
      unconfirmed:
        'La impresora no confirmó. Mira qué salió antes de volver a imprimir.',
      paper_out: 'La impresora se quedó sin etiquetas.',
      ribbon_out: 'La impresora se quedó sin cinta.',
      head_open: 'La tapa de la impresora está abierta.',
      paused: 'La impresora está en pausa.',
    },
  },
  unmanifested: {
    create: 'Crear paquete sin manifiesto',
    title: 'Paquete sin manifiesto',
    save: 'Guardar y recibir',
  },
  receivingSummary: {
    title: 'Resumen de recepción',
    manifests: 'Manifiestos de hoy',
    extraBoxes: 'Cajas sobrantes',
    earlierShortages: 'Faltantes de manifiestos anteriores',
    unmanifested: 'Sin manifiesto',
    extra_one: '{{count, number}} sobrante',
    extra_other: '{{count, number}} sobrantes',
    drivers: 'Cajas que aún tienen los choferes',
    received: '{{received, number}} de {{expected, number}} recibidas',
    returns_one: '{{count, number}} por devolver',
    returns_other: '{{count, number}} por devolver',
    pickups_one: '{{count, number}} recogida',
    pickups_other: '{{count, number}} recogidas',
    more: 'y {{count, number}} más',
    share: 'Compartir resumen',
    shareGroup: 'Compartir solo esta lista',
    emptyTitle: 'No se espera ninguna caja',
    emptyMessage:
      'Importa el archivo de un cliente para ver qué falta por recibir.',
  },
  loadAudit: {
    title: 'Auditoría de carga',
    placeholder: 'Escanea una caja',
    outcomes: {
      loaded: 'Cargada para la parada',
      already_loaded: 'Ya cargada para la parada',
    },
    progress: '{{loaded, number}} de {{total, number}}',
    loaded: 'cargadas',
    missingBoxes: 'Cajas que faltan',
    lastStopFirst: 'Última parada primero',
    dispatchBlocked_one: 'Despachar · falta {{count, number}} caja',
    dispatchBlocked_other: 'Despachar · faltan {{count, number}} cajas',
    dispatched: 'Esta ruta ya fue despachada.',
    driverHint: '¿Falta una caja? Avisa a la oficina.',
    awaitingDispatch: 'Todo cargado. Pide a la oficina que despache tu ruta.',
    leaveBehindHint: '¿No aparece una caja? Tócala para dejarla fuera.',
    leaveBehind: 'Dejar fuera',
    keepLooking: 'Seguir buscando',
    leaveBehindTitle: '¿Dejar fuera la parada {{seq}}?',
    leaveBehindMessage:
      'El envío de {{name}} sale de esta ruta. Queda en Revisión hasta que se escanee lo que falta.',
    unloadOtherBoxes_one: 'Baja del vehículo su otra caja.',
    unloadOtherBoxes_other:
      'Baja del vehículo sus otras {{count, number}} cajas.',
    leftBehind: 'La parada {{seq}} quedó fuera.',
    missingBoxesQuestion: '¿Qué cajas no aparecen?',
    boxesToUnload: 'Bajar del vehículo',
    unloadHint: 'Escanea cada caja al bajarla.',
    unloadCount_one: '{{count, number}} por bajar',
    unloadCount_other: '{{count, number}} por bajar',
    unloaded: 'La caja volvió al almacén.',
    askToPutBack: 'Pide a la oficina que devuelva su parada a esta ruta.',
    corrections: {
      unload: {
        title: 'Baja {{barcode}} del vehículo',
        message: 'Su parada ya no está en esta ruta.',
        action: 'Ya la bajé',
      },
      put_back: {
        title: '{{barcode}} había quedado fuera',
        message: '¿Devolver su parada a esta ruta y cargarla?',
        action: 'Devolver a la ruta',
      },
      confirm: {
        title: '¿Es la caja {{barcode}}?',
        message: 'Escaneaste un enlace que solo contiene su código.',
        action: 'Sí, cargarla',
      },
    },
  },
  heldBoxes: {
    driverTitle: 'Llevar al almacén',
    officeTitle: 'Aún con el chofer',
    dispatchConsequence:
      'La auditoría de carga indica qué bajar. Si no, el chofer tendrá que traerlo de vuelta.',
    untilScanned_one:
      'Su caja sigue con {{name}} hasta que se escanee de vuelta.',
    untilScanned_other:
      '{{count, number}} cajas siguen con {{name}} hasta que se escaneen de vuelta.',
  },
  boxRemoval: {
    title_one: '¿Eliminar {{count, number}} caja recibida?',
    title_other: '¿Eliminar {{count, number}} cajas recibidas?',
    message:
      'Recepción escaneó más cajas que esas. Las últimas salen del registro y sus etiquetas dejan de servir.',
    confirm: 'Eliminar y guardar',
  },
  writeOff: {
    open: 'Dar de baja {{barcode}}',
    count_one: '{{count, number}} caja se da de baja por extravío.',
    count_other: '{{count, number}} cajas se dan de baja por extravío.',
    action: 'Dar de baja',
    title: '¿Dar de baja {{barcode}}?',
    message:
      'Queda como extraviada y ya no se le pide a nadie. Si aparece, escanéala en Recepción.',
    done: 'Caja dada de baja',
  },
  errors: {
    box_not_unloadable:
      'Esta caja no está en la lista de las que hay que bajar.',
    write_off_not_allowed: 'Esta caja cambió y ya no se puede dar de baja.',
    weak_link_match:
      'Ese enlace no es la etiqueta de esta caja. Escanea su código de barras.',
    unknown_code: 'No está en ningún manifiesto. No cambió nada.',
    receipt_not_reversible: 'Esta recepción ya no se puede deshacer.',
    box_on_other_route:
      'Esta caja va en la ruta {{routeNumber}}, con {{driverName}}.',
    box_not_on_route: 'Esta caja no está en ninguna ruta.',
    stop_fully_loaded: 'Ya están cargadas todas las cajas de esta parada.',
    box_barcode_required:
      'Este envío tiene {{boxCount, number}} cajas. Escanea la etiqueta de cada una.',
  },
};
