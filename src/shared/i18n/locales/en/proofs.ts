export const proofs = {
  proof: {photo: 'Photo', signature: 'Signature'},
  errors: {
    stop_not_open: 'The route of this stop has not been dispatched.',
    invalid_proof_status: 'Someone has already decided on this proof.',
    office_proof_not_allowed:
      'An office proof needs a dispatched shipment that is neither completed nor canceled.',
    review_item_resolved: 'This item is already resolved.',
    delivery_not_allowed:
      'This pickup is not received yet, or already has its delivery.',
    proof_kind_mismatch: 'The proof does not match the type of the shipment.',
    box_count_below_received:
      'The warehouse has already received {{receivedBoxCount}} boxes of this pickup.',
    distance_exceeded:
      'The position is {{distanceM}} m from the destination; the limit is {{distanceLimitM}} m.',
    proof_incomplete: 'The proof lacks something that this stop requires.',
    unsupported_media_type: 'The image is not a JPEG or a PNG.',
  },
};
