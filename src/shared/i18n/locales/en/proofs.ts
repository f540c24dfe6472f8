export const proofs = {
  proof: {
    photo: 'Photo',
    signature: 'Signature',
    title: {
      delivered: 'Proof of delivery',
      picked: 'Proof of pickup',
      failed: 'Failed attempt',
    },
    status: {
      pending_review: 'Pending review',
      rejected: 'Rejected',
      voided: 'Voided',
    },
    subject: {
      delivered: 'Received by',
      picked: 'Handed over by',
      failed: 'Reason:',
    },
    notGiven: '(not given)',
    office: 'Office proof',
    route: 'Route {{number}}',
    pickedBoxes: 'Boxes collected: {{count}} of {{expectedCount}} expected',
    distance: '{{distance}} from the destination',
    limit: 'Limit {{distance}}',
    overridden: 'The driver confirmed the distance.',
    noPosition: 'No GPS position',
    noDestination: 'The address has no location to compare with',
  },
  voidProof: {
    action: 'Void proof',
    title: 'Void this proof?',
    deliveryMessage:
      'The delivery is no longer billed or paid, and its boxes are awaited at the warehouse. This cannot be undone.',
    pickupMessage:
      'The pickup is no longer billed or paid, and waits for a route again. This cannot be undone.',
    reason: 'Reason',
    done: 'Proof voided',
  },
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
