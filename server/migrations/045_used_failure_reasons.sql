-- A proof keeps its reason as text. The reference only stops a used reason from being deleted.
ALTER TABLE proofs ADD failure_reason_id uuid;

UPDATE proofs SET failure_reason_id = failure_reasons.id
FROM failure_reasons
WHERE kind = 'failed' AND failure_reasons.company_id = proofs.company_id AND label = reason;

ALTER TABLE proofs ADD FOREIGN KEY (company_id, failure_reason_id) REFERENCES failure_reasons;
CREATE INDEX ON proofs (failure_reason_id) WHERE failure_reason_id IS NOT NULL;
