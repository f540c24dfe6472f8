-- A phone that was offline during a rename still sends the old label.
ALTER TABLE failure_reasons ADD former_labels text[] NOT NULL DEFAULT '{}';
