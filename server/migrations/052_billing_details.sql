ALTER TABLE companies ADD billing_details jsonb;
ALTER TABLE clients ADD billing_details jsonb;

-- A close copies the billing details, so that its documents never change.
ALTER TABLE settlements
  ADD company_billing_details jsonb,
  ADD party_billing_details jsonb,
  ADD paid_on date CHECK (paid_on IS NULL OR state = 'closed');
