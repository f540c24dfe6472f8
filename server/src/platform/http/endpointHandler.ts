import {createHmac} from 'node:crypto';
import {
  assertPermission,
  parseRequestPart,
  type Endpoint,
  type Permission,
} from '@tramo/domain';
import type {Request, Response} from 'express';
import {z} from 'zod';
import {computeFileDigest} from '../computeFileDigest.ts';
import type {
  CommandContext,
  IdempotencyKey,
  RequestContext,
  ServerDependencies,
} from '../context.ts';
import {readSnapshot} from '../db/readSnapshot.ts';
import {runCommand} from '../db/runCommand.ts';
import {createDisconnectSignal} from './createDisconnectSignal.ts';
import {setLogFields} from './createRequestLogger.ts';
import {
  readBearerToken,
  readRequest,
  type ParsedRequest,
  type UploadedFile,
} from './readRequest.ts';
import {sendResult, type EndpointResult} from './sendResult.ts';

const idempotencyKeySchema = z.string().min(1).max(200).optional();

/** An endpoint with its implementation. A router is an array of these. */
export interface EndpointHandler {
  endpoint: Endpoint;
  handleRequest(
    dependencies: ServerDependencies,
    request: Request,
    response: Response,
  ): Promise<void>;
}

type ProtectedEndpoint = Endpoint & {permission: Permission};
type Implementation<Context, E extends Endpoint> = (
  context: Context,
  request: ParsedRequest<E>,
) => Promise<EndpointResult<E>>;

interface IncomingCall {
  dependencies: ServerDependencies;
  request: Request;
  response: Response;
  /** Whose request limits apply. */
  callerId: string;
}

/** Applies the caller's limits, reads the request and sends the result. An upload's temporary file does not outlive it. */
function serveRequest<E extends Endpoint>(
  endpoint: E,
  {
    dependencies: {requestLimiter, mediaStore},
    request,
    response,
    callerId,
  }: IncomingCall,
  computeResult: (request: ParsedRequest<E>) => Promise<EndpointResult<E>>,
): Promise<void> {
  return requestLimiter.admitRequest(callerId, async () => {
    const result = await readRequest(endpoint, request, response, mediaStore)
      .then(computeResult)
      .finally(
        () =>
          request.file && mediaStore.discardTemporaryFile(request.file.path),
      );
    sendResult(endpoint, response, result);
  });
}

export function handlePublicEndpoint<
  E extends Endpoint & {permission: 'public'},
>(
  endpoint: E,
  implementation: Implementation<ServerDependencies, E>,
): EndpointHandler {
  return {
    endpoint,
    handleRequest: (dependencies, request, response) =>
      serveRequest(
        endpoint,
        {dependencies, request, response, callerId: request.ip ?? ''},
        parsedRequest => implementation(dependencies, parsedRequest),
      ),
  };
}

/** Authenticates, checks the role and validates the request, in that order, before `implementation`. */
export function handleEndpoint<E extends ProtectedEndpoint>(
  endpoint: E,
  implementation: Implementation<RequestContext, E>,
): EndpointHandler {
  return {
    endpoint,
    async handleRequest(dependencies, request, response) {
      const signal = createDisconnectSignal(response);
      const {actor, accessScope, company} =
        await dependencies.authenticateCaller(
          dependencies,
          readBearerToken(request),
        );
      setLogFields(response, {companyId: company.id, actorId: actor.id});
      assertPermission(actor.role, endpoint.permission);

      const call = {dependencies, request, response, callerId: actor.id};
      await serveRequest(endpoint, call, async parsedRequest => {
        const context: RequestContext = {
          dependencies,
          db: dependencies.pool,
          companyId: company.id,
          company,
          actor,
          accessScope,
          now: dependencies.clock.now(),
          signal,
          idempotencyKey: await readIdempotencyKey(
            request,
            parsedRequest,
            dependencies.tokenSecret,
          ),
        };
        return implementation(context, parsedRequest);
      });
    },
  };
}

/** Like `handleEndpoint`, with the whole of `implementation` inside `runCommand`. */
export function handleCommand<E extends ProtectedEndpoint>(
  endpoint: E,
  implementation: Implementation<CommandContext, E>,
): EndpointHandler {
  return handleEndpoint(endpoint, (context, request) =>
    runCommand(context, commandContext =>
      implementation(commandContext, request),
    ),
  );
}

/** Like `handleEndpoint`, with the whole of `implementation` inside `readSnapshot`. */
export function handleSnapshotRead<E extends ProtectedEndpoint>(
  endpoint: E,
  implementation: Implementation<RequestContext, E>,
): EndpointHandler {
  return handleEndpoint(endpoint, (context, request) =>
    readSnapshot(context, snapshot => implementation(snapshot, request)),
  );
}

/** The hash is keyed with `secret`, because a body can hold a password. */
async function readIdempotencyKey(
  request: Request,
  {body, file}: {body?: unknown; file?: UploadedFile},
  secret: string,
): Promise<IdempotencyKey | null> {
  const key = parseRequestPart(
    idempotencyKeySchema,
    request.get('Idempotency-Key'),
    'Idempotency-Key',
  );
  if (key === undefined) {
    return null;
  }
  const hmac = createHmac('sha256', secret).update(
    JSON.stringify([request.method, request.originalUrl, body]),
  );
  const requestHash = file
    ? await computeFileDigest(file.path, hmac)
    : hmac.digest('hex');
  return {key, requestHash};
}
