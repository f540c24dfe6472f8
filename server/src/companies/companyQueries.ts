import {getLocalDate, type Company, type CompanySettings} from '@tramo/domain';
import type {CompanyScope} from '../context.ts';
import {executeStatement, queryRow, type Database} from '../db/query.ts';

export type NewCompany = Pick<
  CompanySettings,
  'name' | 'homeDepot' | 'timeZone' | 'country' | 'locale'
>;

export async function getCompany(
  {db, companyId}: CompanyScope,
  now: Date,
): Promise<Company> {
  const company = await queryRow<Omit<Company, 'today'>>(
    db,
    `SELECT id, name, to_lat_lng(depot_lat, depot_lng) AS home_depot, time_zone, country,
            currency, locale, max_attempts, distance_mode, distance_limit_m
     FROM companies
     WHERE id = $1`,
    [companyId],
  );
  return {...company, today: getLocalDate(now, company.timeZone)};
}

export async function insertCompany(
  db: Database,
  {name, homeDepot, timeZone, country, locale}: NewCompany,
): Promise<string> {
  const {id} = await queryRow<{id: string}>(
    db,
    `INSERT INTO companies (name, depot_lat, depot_lng, time_zone, country, locale)
     VALUES ($1, $2, $3, $4, $5, $6)
     RETURNING id`,
    [name, homeDepot.lat, homeDepot.lng, timeZone, country, locale],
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
         locale = $8, max_attempts = $9, distance_mode = $10, distance_limit_m = $11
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
    ],
  );
}
