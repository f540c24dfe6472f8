export const proofs = {
  mediaKind: {photo: 'Photo', signature: 'Signature'},
  proof: {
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
    pickedBoxes:
      'Boxes collected: {{count, number}} of {{expectedCount, number}} expected',
    missingBoxes_one: 'Not collected: {{codes}}',
    missingBoxes_other: '{{count, number}} not collected: {{codes}}',
    extraBoxes_one: 'Extra box: {{codes}}',
    extraBoxes_other: '{{count, number}} extra boxes: {{codes}}',
    notScanned: '(not scanned)',
    noAddress: 'Address not recorded',
    accuracy: 'GPS accurate only to {{distance}}',
    distance: '{{distance}} from the destination',
    limit: 'Limit {{distance}}',
    overridden: 'The driver confirmed the distance.',
    noPosition: 'No GPS position',
    noDestination: 'The address has no location to compare with',
  },
  proofMap: {
    title: 'Map of the pin and the driver’s position',
    marker: {pin: 'Pin', currentPin: 'New pin', position: 'Driver’s position'},
  },
  timeline: {
    change: '{{field}}: from “{{oldValue}}” to “{{newValue}}”',
    emptyValue: '—',
    recordedAt: 'Recorded {{time}}',
  },
  voidProof: {
    action: 'Void proof',
    title: 'Void this proof?',
    message: {
      delivered:
        'The delivery is no longer billed or paid, and its boxes are awaited at the warehouse. This cannot be undone.',
      picked:
        'The pickup is no longer billed or paid, and waits for a route again. This cannot be undone.',
      failed:
        'The visit no longer counts as an attempt. This cannot be undone.',
      paidUndo:
        'The stop goes back to its driver, unless its route is closed or the office has acted on it. It is no longer billed or paid.',
    },
    reason: 'Reason',
    done: 'Proof voided',
  },
  officeProof: {
    title: 'Record office proof',
    heading: {
      delivery: 'Marks the shipment as delivered',
      pickup: 'Marks the shipment as picked up',
    },
    message:
      'The client is billed, and the driver of its latest route is paid. The proof has no position and shows that the office recorded it.',
    reason: 'Why there is no proof from the driver',
    done: 'Office proof recorded',
  },
  createDelivery: {
    title: 'Create delivery',
    trackingCodeHint: 'The delivery is a new shipment with its own labels.',
    createdTitle: 'Delivery {{trackingCode}} created',
    createdMessage:
      'It is received and ready for a route. Put the new labels over the old ones.',
    printLabels_one: 'Print label',
    printLabels_other: 'Print {{count, number}} labels',
    open: 'Open delivery',
  },
  review: {
    itemCount_one: '{{count, number}} item needs a decision',
    itemCount_other: '{{count, number}} items need a decision',
    emptyTitle: 'Nothing to review',
    emptyMessage:
      'Doubtful proofs, missing boxes and shipments with no attempts left show up here.',
    resolvedTitle: 'Resolved',
    resolvedMessage: 'This item no longer needs a decision.',
    readOnly: 'A manager or an administrator decides on this item.',
    type: {
      proof_pending_review: 'Proof to review',
      undo_requested: 'Undo requested',
      box_count_mismatch: 'Missing or extra boxes',
      payment_flagged: 'Payment to check',
      counter_payment_flagged: 'Counter payment to check',
      proof_flagged: 'Location to check',
      pickup_without_proof: 'Pickup without a proof',
      box_left_behind: 'Missing box',
      held: 'On hold',
      max_attempts: 'No attempts left',
      return_not_scanned: 'Return not scanned',
      pickup_not_scanned: 'Pickup not scanned',
    },
    cause: {
      already_completed: 'Another proof already completed the shipment.',
      handed_over:
        'The shipment was handed over at the warehouse before the proof arrived.',
      shipment_canceled: 'The shipment was canceled before the proof arrived.',
      undo_requested: 'The driver says that this proof is a mistake.',
      boxes_changed:
        'The boxes that it delivers no longer belong to the shipment.',
      box_scanned_back: 'A box was scanned back at the warehouse.',
      proof_incomplete: 'It lacks evidence that the stop requires.',
      distance_exceeded: 'It was taken too far from the destination.',
      foreign_label: 'The driver scanned the label of another shipment.',
      address_changed: 'The driver had the address from before it was changed.',
      pin_moved:
        'It was taken far from the pin that the office corrected meanwhile.',
      payment_missing: 'Nothing was collected, though an amount was due.',
      payment_differs: 'The payment differs from the amount due.',
      counter_payment_flagged:
        'The payment at the counter is missing, or differs from the amount due.',
      far_from_pin: 'The driver confirmed it far from the pin.',
      low_accuracy: 'The GPS was less accurate than the distance limit.',
      pickup_without_proof:
        'The boxes arrived without a proof, so the pickup is not billed.',
      requested: 'The driver asked for a review.',
      box_count_mismatch:
        'The driver did not collect exactly the expected boxes.',
      box_left_behind: 'A box was not found at loading or in a count.',
      held: 'The visit failed: {{reason, failureReason}}.',
      max_attempts: 'Every allowed attempt has failed.',
      return_not_scanned: 'Not back at the warehouse after 24 hours.',
      pickup_not_scanned: 'Not at the warehouse after 24 hours.',
    },
    awaitedBoxes: 'Boxes to find',
    collectedAmount: 'Amount collected',
    comparison: {
      title: 'Compare the proofs',
      pending: 'To review',
      applied: 'Applied',
      author: 'Recorded by',
      distance: 'Distance to the destination',
      note: 'Note',
    },
    otherActions: 'Other options',
    action: {
      accept: 'Accept',
      reject: 'Reject',
      correctPayment: 'Correct the payment',
      clearFlags: 'Mark as checked',
      clearPaymentFlag: 'Mark as checked',
      declineUndo: 'Keep the proof',
      waiveProof: 'Leave unbilled',
      grantAttempt: 'Grant another attempt',
      returnToClient: 'Return to client',
      cancel: 'Cancel the shipment',
      reportLost: 'Cancel as lost',
      correctPickup: 'Correct the pickup',
      officeProof: 'Record office proof',
      voidProof: 'Void the proof',
      receive: 'Scan in Receiving',
    },
    accept: {
      title: 'Accept this proof?',
      message:
        'It counts like any other proof of {{authorName}}, for billing and pay too.',
      replacementMessage:
        'It replaces the proof of {{authorName}}, which is voided. The client is billed only once.',
      done: 'Proof accepted',
    },
    reject: {
      title: 'Reject this proof?',
      message:
        'It is neither billed nor paid, and stays in the timeline. If the route is still open, {{authorName}} gets the stop back.',
      done: 'Proof rejected',
    },
    waiver: {
      title: 'Leave this pickup unbilled?',
      message:
        'Choose this when no driver collected the boxes. The client is not billed, and no driver is paid.',
      done: 'Pickup left unbilled',
    },
    flagsCleared: 'Proof checked',
    paymentChecked: 'Payment checked',
    attemptGranted: 'The shipment can be routed once more',
    correctionMessage:
      'The client is billed for these amounts, and the warehouse awaits this many boxes.',
    pickupCorrected: 'Pickup corrected',
  },
  errors: {
    stop_not_open: 'The route of this stop has not been dispatched.',
    invalid_proof_status: 'Someone has already decided on this proof.',
    office_proof_not_allowed:
      'An office proof needs a dispatched shipment that is neither completed nor canceled.',
    review_item_resolved: 'This item is already resolved.',
    delivery_not_allowed:
      'This pickup is not received yet, or already has its delivery.',
    pickup_has_delivery:
      'Its boxes are now delivery {{trackingCode}}. Cancel that delivery first.',
    label_of_other_stop:
      'Label {{code}} belongs to stop {{seq}} of route {{routeNumber}}.',
    label_of_other_shipment:
      'Label {{code}} belongs to shipment {{trackingCode}}.',
    pickup_voided:
      'The pickup of its boxes was voided. Create a new delivery once they are collected again.',
    no_box_delivered: 'The proof delivers none of the boxes of this shipment.',
    box_not_in_stop: 'The proof names a box of another stop.',
    proof_kind_mismatch: 'The proof does not match the type of the shipment.',
    box_count_below_received:
      'The warehouse has already received {{receivedBoxCount, number}} boxes of this shipment.',
    distance_exceeded:
      'The position is {{distanceM, number}} m from the destination; the limit is {{distanceLimitM, number}} m.',
    proof_incomplete: 'The proof lacks something that this stop requires.',
    unsupported_media_type: 'The image is not a JPEG or a PNG.',
  },
};
