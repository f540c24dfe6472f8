import type * as en from '../en/driver';

export const driver: typeof en.driver = {
  myRoute: {
    progress_one: 'de {{count, number}} parada',
    progress_other: 'de {{count, number}} paradas',
    doneCount: {
      delivery_one: '{{count, number}} entregada',
      delivery_other: '{{count, number}} entregadas',
      pickup_one: '{{count, number}} recogida',
      pickup_other: '{{count, number}} recogidas',
      mixed_one: '{{count, number}} completada',
      mixed_other: '{{count, number}} completadas',
    },
    failedCount_one: '{{count, number}} fallida',
    failedCount_other: '{{count, number}} fallidas',
    unprovenCount: '{{count, number}} sin prueba',
    reviewCount: '{{count, number}} en revisión',
    section: {
      planned: 'Paradas',
      skipped: 'Saltadas',
      atDepot: 'En el almacén',
      later: 'Después',
      finished: 'Terminadas',
    },
    showMap: 'Mostrar el mapa',
    hideMap: 'Ocultar el mapa',
    finishedTitle: 'Ruta terminada',
    finishedMessage: 'No quedan paradas.',
    returnMessage:
      'Lleva al almacén las cajas sin entregar, o toca una parada fallida para intentarla otra vez.',
    noStopsTitle: 'No te quedan paradas',
    noStopsMessage:
      'La oficina canceló o transfirió todas las paradas de esta ruta.',
    undispatchedTitle: 'Aún sin despachar',
    undispatchedMessage: 'Podrás empezar cuando la oficina despache esta ruta.',
    loadMessage: 'Escanea cada caja al cargarla para que la ruta pueda salir.',
    loadedBoxes_one: 'de {{count, number}} caja cargada',
    loadedBoxes_other: 'de {{count, number}} cajas cargadas',
    emptyTitle: 'Aún no tienes ruta',
    emptyMessage: 'Tu ruta aparecerá aquí cuando la oficina te la asigne.',
    refresh: 'Volver a buscar',
  },
  depotNotice: {
    title_one: '{{count, number}} entrega sigue en el almacén',
    title_other: '{{count, number}} entregas siguen en el almacén',
    load: 'Cargar',
  },
  visit: {
    next: 'Próxima parada',
    selected: 'Parada elegida',
    retry: 'Nuevo intento',
    formerSeq: 'era la parada {{seq}}',
    pickupRequirements: 'Foto y firma',
    navigate: 'Navegar',
    navigateToAddress: 'Navegar por dirección',
    sendWhatsApp: 'Avisar por WhatsApp',
    sendOnMyWay: 'Avisar que voy en camino',
    onMyWay: {
      delivery:
        'Hola, soy {{driver}}, de {{company}}. Voy en camino a {{address}} con tu entrega.',
      pickup:
        'Hola, soy {{driver}}, de {{company}}. Voy en camino a {{address}} para tu recogida.',
    },
    success: {delivery: 'Entregar', pickup: 'Recoger'},
    failure: {delivery: 'No entregado', pickup: 'No recogido'},
  },
  stopProof: {
    title: {
      delivered: 'Prueba de entrega',
      picked: 'Recogida',
      failed: 'Parada fallida',
    },
    receiver: {delivery: '¿Quién recibe?', pickup: '¿Quién entrega?'},
    otherPerson: 'Otra persona',
    personName: 'Nombre de la persona',
    reason: '¿Qué pasó?',
    takePhoto: 'Tomar foto',
    retakePhoto: 'Repetir',
    photoReady: 'Foto lista',
    cameraDenied: 'Permite la cámara para tomar la foto',
    signHere: 'Firma con el dedo',
    signedBy: 'Firma de {{name}}',
    note: 'Nota',
    notePlaceholder: 'Algo que la oficina deba saber',
    required: 'Obligatoria',
    input: {
      receiverName: {
        name: 'nombre',
        missing: 'Elige o escribe el nombre de la persona.',
      },
      photoUrl: {name: 'foto', missing: 'Esta parada necesita una foto.'},
      signatureUrl: {name: 'firma', missing: 'Esta parada necesita una firma.'},
      reason: {name: 'motivo', missing: 'Elige un motivo.'},
      note: {
        name: 'nota',
        missing: 'Explica por qué faltan o sobran cajas.',
      },
      payment: {name: 'pago', missing: 'Registra cada pago.'},
      paymentNote: {
        name: 'nota',
        missing: 'Explica por qué el monto es distinto.',
      },
      scannedBoxIds: {
        name: 'escaneo',
        missing:
          'Escanea cada caja. Si una etiqueta es ilegible, toca su caja.',
      },
      pickedBoxes: {
        name: 'cajas',
        missing:
          'Escanea o marca una caja. Si no hay ninguna, toca No recogido.',
      },
    },
    incomplete: 'Todavía falta: {{inputs}}.',
    saveAnyway: 'Guardar de todos modos',
    sendForReview: 'Enviar a revisión',
    savedForReview: 'Guardado para que lo revise la oficina',
    storageFailed:
      'No se guardó. Libera espacio en el teléfono y toca Guardar otra vez.',
    removedTitle: 'Esta parada ya no está en tu ruta',
    removedMessage: 'Vuelve atrás para ver tus paradas actuales.',
  },
  pickupStop: {
    progress: '{{collectedCount, number}} de {{total, number}}',
    boxes: 'Cajas',
    resumeScanning: 'Escanear más cajas',
    tickHint: '¿Sin etiqueta? Márcala a mano',
    allCollected: 'Todas recogidas',
    unlabeled: 'Marcada a mano',
    extraBox: 'Caja adicional',
    addExtraBox: 'Añadir una caja adicional',
    notice: {
      repeated: 'Esa caja ya está recogida',
      invalid: 'Ese código no es de una caja',
    },
    assignTitle: '¿Qué caja es esta?',
    unexpectedCode: '{{code}} no es uno de los códigos esperados.',
    sharedCode: '{{code}} es el código de todo el envío.',
  },
  gps: {
    ready: 'GPS listo',
    noDestination: 'Esta parada no tiene ubicación para medir.',
    distance: 'Estás a {{distance}} del destino',
    withinLimit: 'Dentro del límite de {{maxDistance}}',
    beyondLimit: 'Fuera del límite de {{maxDistance}}',
    searching: {
      title: 'Buscando tu ubicación',
      message: 'Mientras, puedes llenar la prueba.',
    },
    timed_out: {
      title: 'Sin señal de GPS',
      message: 'Sal al aire libre o guarda sin ella.',
    },
    denied: {
      title: 'La ubicación no está permitida',
      message:
        'La prueba registra dónde se tomó. Permite la ubicación para guardarla.',
    },
    approximate: {
      title: 'La ubicación precisa está apagada',
      message:
        'Activa la ubicación precisa para Tramo y podrás guardar la prueba.',
    },
    services_off: {
      title: 'La ubicación del teléfono está apagada',
      message:
        'Activa la ubicación en los ajustes del teléfono para guardar la prueba.',
    },
  },
  positionWarning: {
    guess: {
      title: '¿Estás en la dirección?',
      message:
        'El pin de esta parada es solo estimado, así que la distancia dice poco. Guarda solo en la puerta: tu ubicación puede quedar como pin para la próxima vez.',
    },
    warn: {
      title: 'Estás lejos del destino',
      message:
        'Si guardas aquí, la prueba quedará marcada como fuera del límite y la oficina verá la distancia.',
    },
    block: {
      title: 'Muy lejos para guardar',
      message:
        'Acércate y mide otra vez. Si el pin está mal, envía la prueba a revisión.',
    },
    no_fix: {
      title: 'No se encontró tu ubicación',
      message:
        'Sal al aire libre y mide otra vez, o envía la prueba sin ubicación para que la revise la oficina.',
    },
    excess: '{{distance}} sobre el límite',
    destination: 'Destino',
    limit: 'Límite {{maxDistance}}',
    driver: 'Tú',
    measureAgain: 'Medir otra vez',
  },
  uploads: {
    pending_one: '{{count, number}} prueba por subir',
    pending_other: '{{count, number}} pruebas por subir',
    offlineEmpty: 'Sigue trabajando. Nada se pierde.',
    offlineQueued: 'Todo subirá cuando vuelva la señal.',
    retryingMessage: 'Nada se pierde. Tramo sigue intentando.',
    refused_one: '{{count, number}} prueba necesita atención',
    refused_other: '{{count, number}} pruebas necesitan atención',
    refusedMessage: 'Todo sigue guardado en el teléfono.',
    missing: {
      photo: 'La foto ya no está en este teléfono.',
      signature: 'La firma ya no está en este teléfono.',
    },
    advice: {
      review: 'Envía la prueba como está y un gerente decidirá.',
      retry:
        'Avisa a la oficina y vuelve a intentarlo. La prueba sigue en este teléfono.',
    },
    unreadable_one: 'No se puede leer {{count, number}} prueba guardada',
    unreadable_other: 'No se pueden leer {{count, number}} pruebas guardadas',
    unreadableMessage:
      'Actualiza y reinicia Tramo, pero no lo desinstales. Si sigue igual, avisa a la oficina.',
    uploadNow: 'Subir ahora',
    emptyTitle: 'Todo está subido',
    emptyMessage: 'Aquí esperan las pruebas que guardes sin señal.',
  },
};
