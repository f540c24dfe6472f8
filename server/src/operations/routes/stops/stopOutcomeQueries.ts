// Expressions on a row of `stops` that is joined with its row of `shipments`.

/** The SQL form of `isStopActive`. */
export const ACTIVE_STOP_CONDITION =
  "stops.state NOT IN ('transferred', 'canceled')";

/** The `failureCause` of the stop. A rejected proof explains it only when no other proof does, and an undone one never. */
export const STOP_FAILURE_CAUSE = `
  CASE WHEN stops.state = 'failed' THEN coalesce(
    (SELECT CASE status
              WHEN 'applied' THEN 'attempt_failed'
              WHEN 'pending_review' THEN 'proof_in_review'
              WHEN 'voided' THEN 'proof_voided'
              WHEN 'rejected' THEN 'proof_rejected'
            END
     FROM proofs
     WHERE company_id = $1 AND stop_id = stops.id AND undo_status IS DISTINCT FROM 'undone'
     ORDER BY status = 'rejected', creation_order DESC
     LIMIT 1),
    CASE WHEN shipments.lacks_proof THEN 'proof_missing' ELSE 'not_attempted' END
  ) END`;

/** The `earlierVisit` of the stop: a proof of one of the stops that transfers led to it from. */
export const STOP_EARLIER_VISIT = `
  CASE WHEN stops.former_seq IS NOT NULL THEN (
    SELECT json_build_object('driverName', users.name, 'isInReview', status = 'pending_review', 'reason', reason)
    FROM proofs
    JOIN stops visited ON visited.company_id = $1 AND visited.id = stop_id
    JOIN users ON users.id = author_id
    WHERE proofs.company_id = $1 AND proofs.shipment_id = stops.shipment_id
      AND (status = 'pending_review' OR (status = 'applied' AND kind = 'failed'))
      AND (
        SELECT bool_and(state = 'transferred') FROM stops earlier
        WHERE company_id = $1 AND shipment_id = stops.shipment_id
          AND creation_order >= visited.creation_order AND creation_order < stops.creation_order)
    ORDER BY status = 'pending_review' DESC, proofs.creation_order DESC
    LIMIT 1
  ) END`;
