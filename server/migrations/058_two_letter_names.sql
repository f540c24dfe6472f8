-- Trigrams cannot tell the word "an" from "Ana Beltrán", so a search for it would read every such name.
CREATE INDEX shipment_search_two_letter_names ON shipment_search (company_id, creation_order) WHERE name LIKE '% __ %';
