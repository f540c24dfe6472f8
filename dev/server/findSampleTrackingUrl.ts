import type {ServerDependencies} from '@tramo/server/platform/context.ts';
import {queryOptionalRow} from '@tramo/server/platform/db/query.ts';
import {listTrackingUrls} from '@tramo/server/shipments/tracking/trackingLinks.ts';
import {TEST_LOGINS} from '../sample/testLogins.ts';

/** Returns the tracking link of an open delivery of the sample company, preferably of one that is out. */
export async function findSampleTrackingUrl(
  dependencies: ServerDependencies,
): Promise<string | undefined> {
  const {pool: db, clock} = dependencies;
  const shipment = await queryOptionalRow<{id: string; companyId: string}>(
    db,
    `SELECT id, company_id FROM shipments
     WHERE company_id = (SELECT company_id FROM users WHERE email = $1) AND is_open AND type = 'delivery'
     ORDER BY state = 'out' DESC, tracking_code LIMIT 1`,
    [TEST_LOGINS.admin.email],
  );
  if (!shipment) {
    return undefined;
  }
  const {id, companyId} = shipment;
  const urls = await listTrackingUrls(
    {db, companyId, dependencies, now: clock.now()},
    [id],
  );
  return urls.get(id);
}
