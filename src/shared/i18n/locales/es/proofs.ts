import type * as en from '../en/proofs';

export const proofs: typeof en.proofs = {
  proof: {
    photo: 'Foto',
    signature: 'Firma',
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
    route: 'Ruta {{number}}',
    pickedBoxes: 'Cajas recogidas: {{count}} de {{expectedCount}}',
    distance: 'A {{distance}} del destino',
    limit: 'Límite {{distance}}',
    overridden: 'El chofer confirmó la distancia.',
    noPosition: 'Sin ubicación GPS',
    noDestination: 'La dirección no tiene ubicación para comparar',
  },
  voidProof: {
    action: 'Anular prueba',
    title: '¿Anular esta prueba?',
    deliveryMessage:
      'La entrega ya no se cobra ni se paga, y sus cajas se esperan en el almacén. No se puede deshacer.',
    pickupMessage:
      'La recogida ya no se cobra ni se paga, y vuelve a esperar una ruta. No se puede deshacer.',
    reason: 'Motivo',
    done: 'Prueba anulada',
  },
  errors: {
    stop_not_open: 'La ruta de esta parada no se ha despachado.',
    invalid_proof_status: 'Alguien ya decidió sobre esta prueba.',
    office_proof_not_allowed:
      'Una prueba de oficina requiere un envío despachado que no esté completado ni cancelado.',
    review_item_resolved: 'Este caso ya está resuelto.',
    delivery_not_allowed:
      'Esta recogida aún no se ha recibido, o ya tiene su entrega.',
    proof_kind_mismatch: 'La prueba no corresponde al tipo de envío.',
    box_count_below_received:
      'El almacén ya recibió {{receivedBoxCount}} cajas de esta recogida.',
    distance_exceeded:
      'La ubicación está a {{distanceM}} m del destino; el límite es {{distanceLimitM}} m.',
    proof_incomplete: 'A la prueba le falta algo que esta parada exige.',
    unsupported_media_type: 'La imagen no es JPEG ni PNG.',
  },
};
