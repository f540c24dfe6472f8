import {retentionEndpoints} from '@tramo/domain';
import {getRetentionPolicy} from '../accounts/companies/retentionPolicyQueries.ts';
import {
  handleCommand,
  handleEndpoint,
  handleSnapshotRead,
} from '../platform/http/endpointHandler.ts';
import {editRetentionPolicy} from './editRetentionPolicy.ts';
import {eraseRecipients} from './eraseRecipients.ts';
import {previewRetention} from './previewRetention.ts';

export const retentionRouter = [
  handleEndpoint(retentionEndpoints.get, getRetentionPolicy),

  handleSnapshotRead(retentionEndpoints.preview, (context, {query}) =>
    previewRetention(context, query),
  ),

  handleCommand(retentionEndpoints.update, (context, {body}) =>
    editRetentionPolicy(context, body),
  ),

  handleEndpoint(retentionEndpoints.eraseRecipients, (context, {body}) =>
    eraseRecipients(context, body.shipmentIds),
  ),
];
