-- A summary lists only its first errors, so it also stores their counts.
UPDATE import_batches
SET final_summary = final_summary::jsonb || jsonb_build_object(
  'errorCount', json_array_length(final_summary -> 'errors'),
  'resentRowCount', jsonb_array_length(
    jsonb_path_query_array(final_summary::jsonb, '$.errors[*] ? (@.code == "already_imported")')),
  'excludedCounts', jsonb_build_object('canceled', 0, 'refunded', 0, 'foreign', 0, 'dropped', 0))
WHERE final_summary IS NOT NULL;
