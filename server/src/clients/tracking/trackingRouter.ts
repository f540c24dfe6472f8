import {
  DomainError,
  getMediaId,
  isAppliedSuccess,
  requireRecord,
  TRACKING_PATH,
  type ShipmentDetail,
} from '@tramo/domain';
import {Router, type Request, type Response} from 'express';
import {rateLimit} from 'express-rate-limit';
import {getCompany} from '../../accounts/companies/companyQueries.ts';
import {readMediaFile} from '../../operations/media/readMediaFile.ts';
import {getShipmentDetail} from '../../operations/shipments/getShipmentDetail.ts';
import type {ReadContext, ServerDependencies} from '../../platform/context.ts';
import {rejectUnknownPath} from '../../platform/http/errorMiddleware.ts';
import {findActiveTrackingLink} from '../../shipments/tracking/trackingLinks.ts';
import {createPageFormat} from '../pages/createPageFormat.ts';
import {createErrorPageHandler, describeError} from '../pages/errorPages.ts';
import {selectLocale} from '../pages/selectLocale.ts';
import {sendPage, setPageHeaders} from '../pages/sendPage.ts';
import {buildTrackingView} from './buildTrackingView.ts';

/** Per client address. */
const MAX_REQUESTS_PER_MINUTE = 120;

type TrackingRequest = Request<{token: string}>;

async function getTrackedShipment(
  dependencies: ServerDependencies,
  token: string,
): Promise<{context: ReadContext; shipment: ShipmentDetail}> {
  const link = await findActiveTrackingLink(dependencies, token);
  if (!link) {
    throw new DomainError(
      'not_found',
      'The token is of no active tracking link',
    );
  }
  const scope = {
    db: dependencies.pool,
    companyId: link.companyId,
    now: dependencies.clock.now(),
  };
  const context: ReadContext = {
    ...scope,
    dependencies,
    company: await getCompany(scope, scope.now),
    accessScope: {type: 'client', clientId: link.clientId},
  };
  return {context, shipment: await getShipmentDetail(context, link.shipmentId)};
}

/** Any other photo can show a person. */
function findDoorPhotoUrl({proofs}: ShipmentDetail): string | undefined {
  return (
    proofs.find(proof => isAppliedSuccess(proof) && proof.isLeftAtDoor)
      ?.photoUrl ?? undefined
  );
}

async function showTrackingPage(
  dependencies: ServerDependencies,
  request: TrackingRequest,
  response: Response,
): Promise<void> {
  const {token} = request.params;
  const {context, shipment} = await getTrackedShipment(dependencies, token);
  const {company} = context;
  const locale = selectLocale(request, company.locale);
  const format = createPageFormat(locale, company);
  const header = {
    title: company.name,
    subtitle: `${format.text.tracking.sender[shipment.type]} ${shipment.clientName} · ${shipment.trackingCode}`,
  };
  sendPage(response, {locale, header}, 'tracking', {
    ...(await buildTrackingView(context, format, shipment)),
    photoHref: findDoorPhotoUrl(shipment) && `${TRACKING_PATH}/${token}/photo`,
  });
}

async function sendDoorPhoto(
  dependencies: ServerDependencies,
  request: TrackingRequest,
  response: Response,
): Promise<void> {
  const {context, shipment} = await getTrackedShipment(
    dependencies,
    request.params.token,
  );
  const photoUrl = requireRecord(
    findDoorPhotoUrl(shipment),
    'door photo of shipment',
    shipment.id,
  );
  const {mediaType, bytes} = await readMediaFile(context, getMediaId(photoUrl));
  response.type(mediaType).send(bytes);
}

export function createTrackingRouter(dependencies: ServerDependencies): Router {
  const limitRequests = rateLimit({
    windowMs: 60_000,
    limit: MAX_REQUESTS_PER_MINUTE,
    handler: (_request, _response, next) =>
      next(
        new DomainError(
          'too_many_requests',
          `The address exceeds maxRequestsPerMinute=${MAX_REQUESTS_PER_MINUTE}`,
        ),
      ),
  });

  return Router()
    .use(setPageHeaders('no-referrer'), limitRequests)
    .get('/:token', (request, response) =>
      showTrackingPage(dependencies, request, response),
    )
    .get('/:token/photo', (request, response) =>
      sendDoorPhoto(dependencies, request, response),
    )
    .use(
      rejectUnknownPath,
      createErrorPageHandler((text, error) =>
        error.code === 'not_found'
          ? {
              title: text.tracking.unknownLinkTitle,
              message: text.tracking.unknownLinkMessage,
            }
          : {title: text.errorTitle, message: describeError(text, error)},
      ),
    );
}
