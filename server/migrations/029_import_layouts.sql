-- A client's answers and checked columns, by layout key.
ALTER TABLE import_column_mappings ADD saved_layouts jsonb NOT NULL DEFAULT '{}';

-- The hash outlasts the file, so that a second upload is recognized. Earlier saved batches have none.
ALTER TABLE import_batches ADD file_hash bytea;
CREATE INDEX ON import_batches (company_id, file_hash);

UPDATE import_batches
SET file_hash = sha256(file_bytes),
    layout = layout::jsonb || jsonb_build_object('lineCount', row_count)
      || '{"layoutKey": "", "headerCandidates": [], "questions": [], "ownTypeWords": [], "needsColumnCheck": false}';
