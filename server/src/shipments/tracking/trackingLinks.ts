import {createHmac, timingSafeEqual} from 'node:crypto';
import {isTrackingLinkActive, TRACKING_PATH} from '@tramo/domain';
import type {
  CommandContext,
  RequestContext,
  ServerDependencies,
  TimedScope,
} from '../../platform/context.ts';
import {appendShipmentEvents} from '../eventQueries.ts';
import {getShipment} from '../shipmentQueries.ts';
import {
  listTrackingLinks,
  listTrackingLinksOfAnyCompany,
  updateTrackingLinkVersions,
  type TrackingLink,
} from './trackingLinkQueries.ts';

const SIGNATURE_BYTES = 16;
const TOKEN_FORMAT = /^[\w-]{43}$/;

/** A token is the shipment's id and a 128-bit signature, in base64url. */
function computeToken({shipmentId, secret, version}: TrackingLink): string {
  const id = Buffer.from(shipmentId.replaceAll('-', ''), 'hex');
  const signature = createHmac('sha256', secret)
    .update(`${shipmentId}:${version}`)
    .digest()
    .subarray(0, SIGNATURE_BYTES);
  return Buffer.concat([signature, id]).toString('base64url');
}

/** Returns the URLs by shipment id. It leaves out an ended link, and is empty without PUBLIC_URL. */
export async function listTrackingUrls(
  scope: TimedScope & Pick<RequestContext, 'dependencies'>,
  shipmentIds: string[],
): Promise<Map<string, string>> {
  const {publicUrl} = scope.dependencies;
  if (publicUrl === null) {
    return new Map();
  }
  const links = await listTrackingLinks(scope, shipmentIds);
  return new Map(
    links
      .filter(link => isTrackingLinkActive(link, scope.now))
      .map(link => [
        link.shipmentId,
        `${publicUrl}${TRACKING_PATH}/${computeToken(link)}`,
      ]),
  );
}

/** Returns undefined for a token that is malformed, wrong, replaced or ended. */
export async function findActiveTrackingLink(
  {pool, clock}: ServerDependencies,
  token: string,
): Promise<TrackingLink | undefined> {
  if (!TOKEN_FORMAT.test(token)) {
    return undefined;
  }
  const shipmentId = Buffer.from(token, 'base64url').toString(
    'hex',
    SIGNATURE_BYTES,
  );
  const links = await listTrackingLinksOfAnyCompany(pool, shipmentId);
  return links.find(
    link =>
      timingSafeEqual(Buffer.from(computeToken(link)), Buffer.from(token)) &&
      isTrackingLinkActive(link, clock.now()),
  );
}

export async function replaceTrackingLink(
  context: CommandContext,
  shipmentId: string,
): Promise<void> {
  await getShipment(context, shipmentId);
  await updateTrackingLinkVersions(context, shipmentId);
  await appendShipmentEvents(context, [shipmentId], {
    type: 'tracking_link_replaced',
  });
}
