import {DomainError} from '../errors/DomainError.ts';

/** Each limit lies far above real use, and keeps one company from exhausting a shared server. */
export const USAGE_LIMITS = {
  requestsPerMinute: {limit: 30_000, code: 'too_many_requests'},
  concurrentRequests: {limit: 250, code: 'too_many_requests'},
  openImports: {limit: 100, code: 'too_many_open_imports'},
  zones: {limit: 500, code: 'too_many_zones'},
  webhooks: {limit: 200, code: 'too_many_webhooks'},
  ratesPerParty: {limit: 2000, code: 'too_many_rates'},
  chargesPerShipment: {limit: 20, code: 'too_many_charges'},
  uncitedMediaPerDay: {limit: 2500, code: 'too_many_uncited_media'},
} as const;

/** Throws when `currentCount` has reached the limit. */
export function assertBelowLimit(
  name: keyof typeof USAGE_LIMITS,
  currentCount: number,
): void {
  const {limit, code} = USAGE_LIMITS[name];
  if (currentCount >= limit) {
    throw new DomainError(code, `${name} has reached limit=${limit}`, {limit});
  }
}
