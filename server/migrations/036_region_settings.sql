-- Only a company created from now on confirms the defaults of its country.
ALTER TABLE companies ADD is_region_confirmed boolean NOT NULL DEFAULT true;
ALTER TABLE companies ALTER is_region_confirmed SET DEFAULT false;

-- PostgreSQL refuses these abbreviations, or reads them differently from Intl. Each becomes the region
-- that gave the company its date, except AST, which Intl reads as Alaska instead of Atlantic time.
UPDATE companies SET time_zone = region_name
FROM (VALUES
  ('ACT', 'Australia/Darwin'), ('AET', 'Australia/Sydney'), ('AGT', 'America/Buenos_Aires'),
  ('ART', 'Africa/Cairo'), ('AST', 'America/Puerto_Rico'), ('BET', 'America/Sao_Paulo'),
  ('BST', 'Asia/Dhaka'), ('CAT', 'Africa/Maputo'), ('CET', 'Europe/Brussels'),
  ('CNT', 'America/St_Johns'), ('CST', 'America/Chicago'), ('CTT', 'Asia/Shanghai'),
  ('EAT', 'Africa/Nairobi'), ('ECT', 'Europe/Paris'), ('EET', 'Europe/Athens'),
  ('EST', 'America/Panama'), ('GMT', 'UTC'), ('HST', 'Pacific/Honolulu'),
  ('IET', 'America/Indianapolis'), ('IST', 'Asia/Calcutta'), ('JST', 'Asia/Tokyo'),
  ('MIT', 'Pacific/Apia'), ('MST', 'America/Phoenix'), ('NET', 'Asia/Yerevan'),
  ('NST', 'Pacific/Auckland'), ('PLT', 'Asia/Karachi'), ('PNT', 'America/Phoenix'),
  ('PRT', 'America/Puerto_Rico'), ('PST', 'America/Los_Angeles'), ('SST', 'Pacific/Guadalcanal'),
  ('VST', 'Asia/Saigon'), ('WET', 'Europe/Lisbon')
) AS aliases (abbreviation, region_name)
WHERE upper(time_zone) = abbreviation;

ALTER TABLE shipments ADD collect_currency text;
UPDATE shipments SET collect_currency = companies.currency
FROM companies
WHERE companies.id = company_id AND collect_amount IS NOT NULL;

-- Each adjustment of a draft takes the currency in which the draft showed it.
UPDATE settlements AS draft
SET adjustments = (
  SELECT jsonb_agg(adjustment || jsonb_build_object('currency', coalesce(
    (SELECT currency FROM settlements
     WHERE company_id = draft.company_id AND party_id = draft.party_id AND state = 'closed'
     ORDER BY period_to DESC LIMIT 1),
    (SELECT currency FROM rates WHERE company_id = draft.company_id AND party_id = draft.party_id LIMIT 1),
    (SELECT currency FROM companies WHERE id = draft.company_id))) ORDER BY position)
  FROM jsonb_array_elements(adjustments) WITH ORDINALITY AS element (adjustment, position))
WHERE state = 'draft' AND adjustments <> '[]';
