import http from 'node:http';
import https from 'node:https';
import {isIP} from 'node:net';
import type {WebhookDelivery} from '@tramo/domain';
import {RequestFilteringHttpsAgent} from 'request-filtering-agent';
import type {ServerDependencies} from '../../platform/context.ts';
import {isHostListed, isUrlAllowed} from './webhookUrls.ts';

/** Covers the lookup, the connection and the response's headers. */
export const ATTEMPT_TIMEOUT_SECONDS = 10;

/** request-filtering-agent gives its refusal neither a class nor a code. */
const AGENT_REFUSAL = /^DNS lookup .+ is not allowed/;

export type AttemptResult = Pick<WebhookDelivery, 'responseStatus' | 'failure'>;

export interface WebhookRequest {
  url: string;
  headers: Record<string, string>;
  body: string;
}

/** The agent checks the very addresses that it connects to, so a name cannot change between the two. */
function createPublicOnlyAgent(
  resolveHost: ServerDependencies['resolveHost'],
): https.Agent {
  return new RequestFilteringHttpsAgent({
    // With it, Node asks `lookup` for all of a host's addresses.
    autoSelectFamily: true,
    lookup(hostname, _options, callback) {
      void resolveHost(hostname).then(addresses =>
        callback(
          addresses.length > 0
            ? null
            : new Error(`No address for hostname=${hostname}`),
          addresses.map(address => ({address, family: isIP(address)})),
        ),
      );
    },
  });
}

/** Resolves with the response's status. It follows no redirect, and reads no response body. */
function sendRequest(
  {webhookAllowedHosts, resolveHost}: ServerDependencies,
  request: WebhookRequest,
  signal: AbortSignal,
): Promise<number> {
  const {headers, body} = request;
  const url = new URL(request.url);
  const transport = url.protocol === 'https:' ? https : http;
  const agent = isHostListed(url, webhookAllowedHosts)
    ? new transport.Agent()
    : createPublicOnlyAgent(resolveHost);
  return new Promise((resolve, reject) => {
    transport
      .request(url, {method: 'POST', headers, agent, signal}, response => {
        resolve(Number(response.statusCode));
        response.destroy();
      })
      .on('error', reject)
      // A response with status 101 ends the request without either of the events above.
      .on('close', () => reject(new Error('The connection closed')))
      .end(body);
  });
}

function classifyStatus(status: number): AttemptResult['failure'] {
  if (status >= 200 && status < 300) {
    return null;
  }
  return status >= 300 && status < 400 ? 'redirect' : 'error_status';
}

function classifyError({name, message}: Error): AttemptResult['failure'] {
  if (name === 'AbortError') {
    return 'timeout';
  }
  return AGENT_REFUSAL.test(message)
    ? 'address_not_allowed'
    : 'connection_failed';
}

/** Makes one attempt. It checks the URL again, because the operator can have removed its host from the list. */
export async function postWebhook(
  dependencies: ServerDependencies,
  request: WebhookRequest,
  signal = AbortSignal.timeout(ATTEMPT_TIMEOUT_SECONDS * 1000),
): Promise<AttemptResult> {
  if (!isUrlAllowed(request.url, dependencies.webhookAllowedHosts)) {
    return {responseStatus: null, failure: 'address_not_allowed'};
  }
  try {
    const responseStatus = await sendRequest(dependencies, request, signal);
    return {responseStatus, failure: classifyStatus(responseStatus)};
  } catch (error) {
    return {responseStatus: null, failure: classifyError(error as Error)};
  }
}
