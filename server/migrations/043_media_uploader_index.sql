-- Each upload counts its user's recent ones.
DROP INDEX media_uploader_id_idx;
CREATE INDEX ON media (uploader_id, company_id, created_at);
