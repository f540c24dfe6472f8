CREATE TABLE media (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  uploader_id uuid NOT NULL,
  media_type text NOT NULL CHECK (media_type IN ('image/jpeg', 'image/png')),
  -- Names the file in the media directory.
  sha256 text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, uploader_id) REFERENCES users (company_id, id)
);

CREATE TABLE proofs (
  company_id uuid NOT NULL,
  id uuid NOT NULL,
  creation_order bigint GENERATED ALWAYS AS IDENTITY,
  stop_id uuid NOT NULL,
  shipment_id uuid NOT NULL,
  author_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('delivered', 'failed', 'picked')),
  status text NOT NULL CHECK (status IN ('applied', 'pending_review', 'rejected', 'voided')),
  review_reason text,
  is_office_proof boolean NOT NULL DEFAULT false,
  receiver_name text,
  photo_id uuid,
  signature_id uuid,
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  accuracy_m double precision,
  distance_m integer,
  distance_limit_m integer,
  overridden boolean NOT NULL,
  reason text,
  note text,
  picked_boxes jsonb,
  expected_box_count integer,
  -- True from a pickup with another box count until a manager corrects it.
  needs_box_review boolean NOT NULL DEFAULT false,
  -- The phone's clock, as sent.
  at timestamptz NOT NULL,
  uploaded_at timestamptz NOT NULL,
  -- Distinguishes a driver's retry from another proof that reuses the id.
  request_hash text CHECK ((request_hash IS NULL) = is_office_proof),
  PRIMARY KEY (company_id, id),
  FOREIGN KEY (company_id, stop_id) REFERENCES stops,
  FOREIGN KEY (company_id, shipment_id) REFERENCES shipments,
  FOREIGN KEY (company_id, author_id) REFERENCES users (company_id, id),
  FOREIGN KEY (company_id, photo_id) REFERENCES media,
  FOREIGN KEY (company_id, signature_id) REFERENCES media
);
CREATE UNIQUE INDEX proofs_one_applied_success ON proofs (company_id, shipment_id)
  WHERE status = 'applied' AND kind <> 'failed';
CREATE INDEX ON proofs (company_id, shipment_id);
CREATE INDEX ON proofs (company_id, stop_id);
CREATE INDEX ON proofs (company_id, creation_order);
CREATE INDEX proofs_in_review ON proofs (company_id)
  WHERE status = 'pending_review' OR (status = 'applied' AND needs_box_review);
