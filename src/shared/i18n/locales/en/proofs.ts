export const proofs = {
  proof: {photo: 'Photo', signature: 'Signature'},
  errors: {
    stop_not_open: 'This stop no longer takes a proof.',
    distance_exceeded:
      'The position is {{distanceM}} m from the destination; the limit is {{distanceLimitM}} m.',
    proof_incomplete: 'The proof lacks something that this stop requires.',
    unsupported_media_type: 'The image is not a JPEG or a PNG.',
  },
};
