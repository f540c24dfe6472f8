import {
  getLocalDate,
  type BillingDetails,
  type Company,
  type CompanySettings,
  type SetupFacts,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {
  executeStatement,
  queryRow,
  queryRows,
  queryValue,
  serializeRows,
  type Database,
} from '../../platform/db/query.ts';

export type NewCompany = Pick<
  CompanySettings,
  'name' | 'homeDepot' | 'timeZone' | 'country' | 'locale'
>;

export type StoredCompany = Omit<Company, 'today'>;

const INITIAL_COLUMNS =
  'name, depot_lat, depot_lng, time_zone, country, locale, currency, unit_system, first_weekday';

/** One JSON column, so that a query on another table can embed the company. */
export const COMPANY_JSON = `json_build_object(
  'id', id, 'name', name, 'phone', phone, 'homeDepot', to_lat_lng(depot_lat, depot_lng), 'timeZone', time_zone,
  'country', country, 'currency', currency, 'locale', locale, 'maxAttempts', max_attempts,
  'unitSystem', unit_system, 'firstWeekday', first_weekday,
  'shiftStart', to_char(shift_start, 'HH24:MI'), 'shiftEnd', to_char(shift_end, 'HH24:MI'),
  'minutesPerStop', minutes_per_stop, 'fittedTravelModel', fitted_travel_model,
  'usesCash', EXISTS (SELECT FROM cash_entries WHERE company_id = companies.id),
  'distanceMode', distance_mode, 'distanceLimitM', distance_limit_m)`;

export function addLocalDate(company: StoredCompany, now: Date): Company {
  return {...company, today: getLocalDate(now, company.timeZone)};
}

export async function getCompany(
  {db, companyId}: CompanyScope,
  now: Date,
): Promise<Company> {
  const {company} = await queryRow<{company: StoredCompany}>(
    db,
    `SELECT ${COMPANY_JSON} AS company FROM companies WHERE id = $1`,
    [companyId],
  );
  return addLocalDate(company, now);
}

export async function listCompanyIdsOfCountry(
  db: Database,
  country: string,
): Promise<string[]> {
  const rows = await queryRows<{id: string}>(
    db,
    'SELECT id FROM companies WHERE country = $1',
    [country],
  );
  return rows.map(row => row.id);
}

export function getSetupFacts({
  db,
  companyId,
}: CompanyScope): Promise<SetupFacts> {
  return queryRow(
    db,
    `SELECT is_depot_confirmed AS depot, is_region_confirmed AS region,
            EXISTS (SELECT FROM clients WHERE company_id = $1 AND active) AS client,
            EXISTS (SELECT FROM zones WHERE company_id = $1 AND active) AS zone,
            EXISTS (SELECT FROM users WHERE company_id = $1 AND active AND role = 'driver') AS driver,
            EXISTS (SELECT FROM shipments WHERE company_id = $1) AS import,
            last_route_number > 0 AS has_route
     FROM companies
     WHERE id = $1`,
    [companyId],
  );
}

function serializeCompany({homeDepot, ...settings}: NewCompany): string {
  return serializeRows([
    {...settings, depotLat: homeDepot.lat, depotLng: homeDepot.lng},
  ]);
}

/** Returns the new id. */
export function insertCompany(
  db: Database,
  company: NewCompany &
    Pick<CompanySettings, 'currency' | 'unitSystem' | 'firstWeekday'>,
): Promise<string> {
  return queryValue(
    db,
    `INSERT INTO companies (${INITIAL_COLUMNS})
     SELECT ${INITIAL_COLUMNS} FROM json_populate_recordset(NULL::companies, $1) RETURNING id`,
    [serializeCompany(company)],
  );
}

export function updateCompany(
  {db, companyId}: CompanyScope,
  settings: CompanySettings,
): Promise<void> {
  const columns = `${INITIAL_COLUMNS}, phone, max_attempts, distance_mode, distance_limit_m, shift_start, shift_end, minutes_per_stop`;
  return executeStatement(
    db,
    `UPDATE companies SET (${columns}) = (SELECT ${columns} FROM json_populate_recordset(NULL::companies, $2))
     WHERE id = $1`,
    [companyId, serializeCompany(settings)],
  );
}

export function updateCompanyBillingDetails(
  {db, companyId}: CompanyScope,
  details: BillingDetails | null,
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE companies SET billing_details = $2 WHERE id = $1',
    [companyId, details],
  );
}

export function updateFittedTravelModel(
  {db, companyId}: CompanyScope,
  model: Company['fittedTravelModel'],
): Promise<void> {
  return executeStatement(
    db,
    'UPDATE companies SET fitted_travel_model = $2 WHERE id = $1 AND fitted_travel_model IS DISTINCT FROM $2',
    [companyId, model],
  );
}

export function updateDepotConfirmation({
  db,
  companyId,
}: CompanyScope): Promise<void> {
  return executeStatement(
    db,
    'UPDATE companies SET is_depot_confirmed = true WHERE id = $1',
    [companyId],
  );
}

export function updateRegionConfirmation({
  db,
  companyId,
}: CompanyScope): Promise<void> {
  return executeStatement(
    db,
    'UPDATE companies SET is_region_confirmed = true WHERE id = $1',
    [companyId],
  );
}

/** Increments the counter, and returns the new route number. */
export function updateRouteCounter({
  db,
  companyId,
}: CompanyScope): Promise<number> {
  return queryValue(
    db,
    'UPDATE companies SET last_route_number = last_route_number + 1 WHERE id = $1 RETURNING last_route_number',
    [companyId],
  );
}
