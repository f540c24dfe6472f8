import type * as en from '../en/proofs';

export const proofs: typeof en.proofs = {
  mediaKind: {photo: 'Foto', signature: 'Firma'},
  proof: {
    title: {
      delivered: 'Prueba de entrega',
      picked: 'Prueba de recogida',
      failed: 'Intento fallido',
    },
    status: {
      pending_review: 'Por revisar',
      rejected: 'Rechazada',
      voided: 'Anulada',
    },
    subject: {
      delivered: 'Recibido por',
      picked: 'Entregado por',
      failed: 'Motivo:',
    },
    notGiven: '(sin indicar)',
    office: 'Prueba de oficina',
    pickedBoxes:
      'Cajas recogidas: {{count, number}} de {{expectedCount, number}}',
    missingBoxes_one: 'Sin recoger: {{codes}}',
    missingBoxes_other: '{{count, number}} sin recoger: {{codes}}',
    extraBoxes_one: 'Caja adicional: {{codes}}',
    extraBoxes_other: '{{count, number}} cajas adicionales: {{codes}}',
    notScanned: '(sin escanear)',
    noAddress: 'Dirección no registrada',
    accuracy: 'GPS con margen de error de {{distance}}',
    distance: 'A {{distance}} del destino',
    limit: 'Límite {{distance}}',
    overridden: 'El chofer confirmó la distancia.',
    noPosition: 'Sin ubicación GPS',
    noDestination: 'La dirección no tiene ubicación para comparar',
  },
  proofMap: {
    title: 'Mapa del pin y la ubicación del chofer',
    marker: {
      pin: 'Pin',
      currentPin: 'Pin nuevo',
      position: 'Ubicación del chofer',
    },
  },
  timeline: {
    change: '{{field}}: de “{{oldValue}}” a “{{newValue}}”',
    emptyValue: '—',
    recordedAt: 'Registrado: {{time}}',
  },
  voidProof: {
    action: 'Anular prueba',
    title: '¿Anular esta prueba?',
    message: {
      delivered:
        'La entrega ya no se factura ni se paga, y sus cajas se esperan en el almacén. No se puede deshacer.',
      picked:
        'La recogida ya no se factura ni se paga, y vuelve a esperar una ruta. No se puede deshacer.',
      failed: 'La visita ya no cuenta como intento. No se puede deshacer.',
      paidUndo:
        'La parada vuelve a su chofer, salvo que la ruta esté cerrada o la oficina ya haya actuado. Ya no se factura ni se paga.',
    },
    reason: 'Motivo',
    done: 'Prueba anulada',
  },
  officeProof: {
    title: 'Prueba de oficina',
    heading: {
      delivery: 'Marca el envío como entregado',
      pickup: 'Marca el envío como recogido',
    },
    message:
      'Se le factura al cliente y se le paga al chofer de su última ruta. La prueba no lleva ubicación e indica que la registró la oficina.',
    reason: 'Por qué no hay prueba del chofer',
    done: 'Prueba de oficina registrada',
  },
  createDelivery: {
    title: 'Crear entrega',
    trackingCodeHint: 'La entrega es un envío nuevo con sus propias etiquetas.',
    createdTitle: 'Entrega {{trackingCode}} creada',
    createdMessage:
      'Está recibida y lista para una ruta. Pega las etiquetas nuevas sobre las anteriores.',
    printLabels_one: 'Imprimir etiqueta',
    printLabels_other: 'Imprimir {{count, number}} etiquetas',
    open: 'Abrir entrega',
  },
  review: {
    itemCount_one: '{{count, number}} caso por decidir',
    itemCount_other: '{{count, number}} casos por decidir',
    emptyTitle: 'Nada por revisar',
    emptyMessage:
      'Aquí aparecen las pruebas dudosas, las cajas que faltan y los envíos que agotaron sus intentos.',
    resolvedTitle: 'Resuelto',
    resolvedMessage: 'Este caso ya no necesita una decisión.',
    readOnly: 'Este caso lo decide un gerente o un administrador.',
    type: {
      proof_pending_review: 'Prueba por revisar',
      undo_requested: 'Anulación solicitada',
      box_count_mismatch: 'Faltan o sobran cajas',
      payment_flagged: 'Pago por verificar',
      counter_payment_flagged: 'Pago en mostrador por verificar',
      proof_flagged: 'Ubicación por verificar',
      pickup_without_proof: 'Recogida sin prueba',
      box_left_behind: 'Caja faltante',
      held: 'Retenido',
      max_attempts: 'Intentos agotados',
      return_not_scanned: 'Devolución sin escanear',
      pickup_not_scanned: 'Recogida sin escanear',
    },
    cause: {
      already_completed: 'Otra prueba ya completó el envío.',
      handed_over:
        'El envío se entregó en el almacén antes de que llegara la prueba.',
      shipment_canceled: 'El envío se canceló antes de que llegara la prueba.',
      undo_requested: 'El chofer dice que esta prueba es un error.',
      boxes_changed: 'Las cajas que entrega ya no son de este envío.',
      box_scanned_back: 'Una caja se escaneó de vuelta en el almacén.',
      proof_incomplete: 'Le falta evidencia que la parada exige.',
      distance_exceeded: 'Se tomó demasiado lejos del destino.',
      foreign_label: 'El chofer escaneó la etiqueta de otro envío.',
      address_changed: 'El chofer tenía la dirección anterior al cambio.',
      pin_moved:
        'Se tomó lejos del pin que la oficina corrigió mientras tanto.',
      payment_missing: 'Había un monto a cobrar y no se cobró nada.',
      payment_differs: 'El pago no coincide con el monto a cobrar.',
      counter_payment_flagged:
        'En el mostrador no se cobró, o se cobró un monto distinto.',
      far_from_pin: 'El chofer la confirmó lejos del pin.',
      low_accuracy: 'El margen de error del GPS superó el límite de distancia.',
      pickup_without_proof:
        'Las cajas llegaron sin prueba, así que la recogida no se factura.',
      requested: 'El chofer pidió una revisión.',
      box_count_mismatch:
        'El chofer no recogió exactamente las cajas esperadas.',
      box_left_behind: 'Una caja no apareció al cargar o en un conteo.',
      held: 'La visita falló: {{reason, failureReason}}.',
      max_attempts: 'Fallaron todos los intentos permitidos.',
      return_not_scanned: 'No ha vuelto al almacén en 24 horas.',
      pickup_not_scanned: 'No ha llegado al almacén en 24 horas.',
    },
    awaitedBoxes: 'Cajas por encontrar',
    collectedAmount: 'Monto cobrado',
    comparison: {
      title: 'Compara las pruebas',
      pending: 'Por revisar',
      applied: 'Aplicada',
      author: 'Registrada por',
      distance: 'Distancia al destino',
      note: 'Nota',
    },
    otherActions: 'Otras opciones',
    action: {
      accept: 'Aceptar',
      reject: 'Rechazar',
      correctPayment: 'Corregir el pago',
      clearFlags: 'Marcar como verificada',
      clearPaymentFlag: 'Marcar como verificado',
      declineUndo: 'Mantener la prueba',
      waiveProof: 'Dejar sin facturar',
      grantAttempt: 'Dar otro intento',
      returnToClient: 'Devolver al cliente',
      cancel: 'Cancelar el envío',
      reportLost: 'Cancelar por extravío',
      correctPickup: 'Corregir la recogida',
      officeProof: 'Registrar prueba de oficina',
      voidProof: 'Anular prueba',
      receive: 'Escanear en Recepción',
    },
    accept: {
      title: '¿Aceptar esta prueba?',
      message:
        'Cuenta como cualquier otra prueba de {{authorName}}, también para la facturación y el pago.',
      replacementMessage:
        'Reemplaza la prueba de {{authorName}}, que se anula. Al cliente se le factura una sola vez.',
      done: 'Prueba aceptada',
    },
    reject: {
      title: '¿Rechazar esta prueba?',
      message:
        'No se factura ni se paga, y queda en el historial. Si la ruta sigue abierta, la parada vuelve a {{authorName}}.',
      done: 'Prueba rechazada',
    },
    waiver: {
      title: '¿Dejar esta recogida sin facturar?',
      message:
        'Elígelo cuando ningún chofer recogió las cajas. No se le factura al cliente ni se le paga a ningún chofer.',
      done: 'La recogida quedó sin facturar',
    },
    flagsCleared: 'Prueba verificada',
    paymentChecked: 'Pago verificado',
    attemptGranted: 'El envío puede salir en ruta una vez más',
    correctionMessage:
      'Al cliente se le facturan estas cantidades, y el almacén espera este número de cajas.',
    pickupCorrected: 'Recogida corregida',
  },
  errors: {
    stop_not_open: 'La ruta de esta parada no se ha despachado.',
    invalid_proof_status: 'Alguien ya decidió sobre esta prueba.',
    office_proof_not_allowed:
      'Una prueba de oficina requiere un envío despachado que no esté completado ni cancelado.',
    review_item_resolved: 'Este caso ya está resuelto.',
    delivery_not_allowed:
      'Esta recogida aún no se ha recibido, o ya tiene su entrega.',
    pickup_has_delivery:
      'Sus cajas ya son la entrega {{trackingCode}}. Cancela primero esa entrega.',
    label_of_other_stop:
      'La etiqueta {{code}} es de la parada {{seq}} de la ruta {{routeNumber}}.',
    label_of_other_shipment:
      'La etiqueta {{code}} es del envío {{trackingCode}}.',
    pickup_voided:
      'La recogida de sus cajas se anuló. Crea otra entrega cuando se vuelvan a recoger.',
    no_box_delivered: 'La prueba no entrega ninguna caja de este envío.',
    box_not_in_stop: 'La prueba incluye una caja de otra parada.',
    proof_kind_mismatch: 'La prueba no corresponde al tipo de envío.',
    box_count_below_received:
      'El almacén ya recibió {{receivedBoxCount, number}} cajas de este envío.',
    distance_exceeded:
      'La ubicación está a {{distanceM, number}} m del destino; el límite es {{distanceLimitM, number}} m.',
    proof_incomplete: 'A la prueba le falta algo que esta parada exige.',
    unsupported_media_type: 'La imagen no es JPEG ni PNG.',
  },
};
