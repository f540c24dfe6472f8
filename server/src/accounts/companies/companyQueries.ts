import {
  getLocalDate,
  type Company,
  type CompanySettings,
  type SetupFacts,
} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {
  executeStatement,
  queryRow,
  type Database,
} from '../../platform/db/query.ts';

export type NewCompany = Pick<
  CompanySettings,
  'name' | 'homeDepot' | 'timeZone' | 'country' | 'locale'
>;

export type StoredCompany = Omit<Company, 'today'>;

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

export async function insertCompany(
  db: Database,
  {
    name,
    homeDepot,
    timeZone,
    country,
    locale,
    currency,
    unitSystem,
    firstWeekday,
  }: NewCompany &
    Pick<CompanySettings, 'currency' | 'unitSystem' | 'firstWeekday'>,
): Promise<string> {
  const {id} = await queryRow<{id: string}>(
    db,
    `INSERT INTO companies (name, depot_lat, depot_lng, time_zone, country, locale, currency, unit_system, first_weekday)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     RETURNING id`,
    [
      name,
      homeDepot.lat,
      homeDepot.lng,
      timeZone,
      country,
      locale,
      currency,
      unitSystem,
      firstWeekday,
    ],
  );
  return id;
}

export function updateCompany(
  {db, companyId}: CompanyScope,
  settings: CompanySettings,
): Promise<void> {
  return executeStatement(
    db,
    `UPDATE companies
     SET name = $2, depot_lat = $3, depot_lng = $4, time_zone = $5, country = $6, currency = $7,
         locale = $8, max_attempts = $9, distance_mode = $10, distance_limit_m = $11,
         unit_system = $12, first_weekday = $13, shift_start = $14, shift_end = $15, minutes_per_stop = $16,
         phone = $17
     WHERE id = $1`,
    [
      companyId,
      settings.name,
      settings.homeDepot.lat,
      settings.homeDepot.lng,
      settings.timeZone,
      settings.country,
      settings.currency,
      settings.locale,
      settings.maxAttempts,
      settings.distanceMode,
      settings.distanceLimitM,
      settings.unitSystem,
      settings.firstWeekday,
      settings.shiftStart,
      settings.shiftEnd,
      settings.minutesPerStop,
      settings.phone,
    ],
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
export async function updateRouteCounter(scope: CompanyScope): Promise<number> {
  const {lastRouteNumber} = await queryRow<{lastRouteNumber: number}>(
    scope.db,
    'UPDATE companies SET last_route_number = last_route_number + 1 WHERE id = $1 RETURNING last_route_number',
    [scope.companyId],
  );
  return lastRouteNumber;
}
