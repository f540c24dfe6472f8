import type * as en from '../en/proofs';

export const proofs: typeof en.proofs = {
  proof: {photo: 'Foto', signature: 'Firma'},
  errors: {
    stop_not_open: 'Esta parada ya no admite una prueba.',
    distance_exceeded:
      'La ubicación está a {{distanceM}} m del destino; el límite es {{distanceLimitM}} m.',
    proof_incomplete: 'A la prueba le falta algo que esta parada exige.',
    unsupported_media_type: 'La imagen no es JPEG ni PNG.',
  },
};
