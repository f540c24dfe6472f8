import type * as en from '../en/driver';

export const driver: typeof en.driver = {
  myRoute: {
    progress_one: 'de {{count}} parada',
    progress_other: 'de {{count}} paradas',
    nextStop: 'Próxima parada',
    laterStops: 'Después',
    navigate: 'Navegar',
    call: 'Llamar',
    deliver: 'Entregar',
    needsAttention: 'La oficina no recibió esta prueba',
    finishedTitle: 'Ruta terminada',
    finishedMessage: 'Completaste todas las paradas.',
    emptyTitle: 'Aún no tienes ruta',
    emptyMessage: 'Tu ruta aparecerá aquí cuando la oficina la despache.',
    refresh: 'Volver a buscar',
  },
  stopProof: {
    title: 'Prueba de entrega',
    receiver: '¿Quién recibe?',
    otherPerson: 'Otra persona',
    receiverName: 'Nombre de quien recibe',
    photo: 'Foto',
    takePhoto: 'Tomar foto',
    retakePhoto: 'Repetir',
    photoReady: 'Foto lista',
    cameraDenied: 'Permite la cámara para tomar la foto',
    signature: 'Firma',
    signHere: 'Firma con el dedo',
    required: 'Obligatoria',
    optional: 'Opcional',
    missing: {
      receiverName: 'Elige quién recibe.',
      photoUrl: 'Esta entrega necesita una foto.',
      signatureUrl: 'Esta entrega necesita una firma.',
    },
    distance: 'Estás a {{distance}} del destino',
    gpsReady: 'GPS listo',
    withinLimit: 'dentro del límite de {{limit}}',
    beyondLimit: 'fuera del límite de {{limit}}',
    farTitle: 'Estás lejos del destino',
    farMessage:
      'Si guardas aquí, la entrega quedará marcada como fuera del límite y la oficina verá la distancia.',
    saveAnyway: 'Guardar de todos modos',
    saved: 'Guardado',
  },
  gps: {
    no_fix: {
      title: 'Buscando tu ubicación',
      message: 'Es más rápido al aire libre.',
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
      message: 'Actívala en los ajustes del teléfono para guardar la prueba.',
    },
  },
};
