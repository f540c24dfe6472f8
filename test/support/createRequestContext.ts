import {getAccessScope} from '@tramo/domain';

/** Returns the context of a request by the company's admin, for a test that calls a server function directly. */
export function createRequestContext({dependencies}, company) {
  const actor = company.admin.user;
  return {
    dependencies,
    db: dependencies.pool,
    company,
    companyId: company.id,
    actor,
    accessScope: getAccessScope(actor),
    now: dependencies.clock.now(),
    idempotencyKey: null,
  };
}
