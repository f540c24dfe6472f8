import {reviewEndpoints} from '@tramo/domain';
import {runCommand} from '../../platform/db/runCommand.ts';
import {
  handleCommand,
  handleEndpoint,
} from '../../platform/http/endpointHandler.ts';
import {locateShipment} from '../../shipments/locateShipments.ts';
import {clearCounterPaymentFlag} from './clearCounterPaymentFlag.ts';
import {clearProofFlags} from './clearProofFlags.ts';
import {correctPickup} from './correctPickup.ts';
import {createPickupDelivery} from './createPickupDelivery.ts';
import {declineUndo} from './declineUndo.ts';
import {grantAttempt} from './grantAttempt.ts';
import {countReviewItems, listReviewItems} from './reviewQueries.ts';
import {waivePickupProof} from './waivePickupProof.ts';

export const reviewRouter = [
  handleEndpoint(reviewEndpoints.list, (context, {query}) =>
    listReviewItems(context, query),
  ),

  handleEndpoint(reviewEndpoints.count, async context => ({
    count: await countReviewItems(context),
  })),

  handleCommand(reviewEndpoints.grantAttempt, (context, {params}) =>
    grantAttempt(context, params.id),
  ),

  handleCommand(reviewEndpoints.clearFlags, (context, {params}) =>
    clearProofFlags(context, params.id),
  ),

  handleCommand(reviewEndpoints.clearPaymentFlag, (context, {params}) =>
    clearCounterPaymentFlag(context, params.id),
  ),

  handleCommand(reviewEndpoints.declineUndo, (context, {params}) =>
    declineUndo(context, params.id),
  ),

  handleCommand(reviewEndpoints.waiveProof, (context, {params}) =>
    waivePickupProof(context, params.id),
  ),

  handleCommand(reviewEndpoints.correctPickup, (context, {params, body}) =>
    correctPickup(context, params.id, body),
  ),

  handleEndpoint(
    reviewEndpoints.createDelivery,
    async (context, {params, body}) => {
      const destination = await locateShipment(context, {
        ...body,
        lat: null,
        lng: null,
      });
      return runCommand(context, commandContext =>
        createPickupDelivery(commandContext, params.id, destination),
      );
    },
  ),
];
