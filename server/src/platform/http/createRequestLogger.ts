import {randomUUID} from 'node:crypto';
import type {IncomingMessage, ServerResponse} from 'node:http';
import {TRACKING_PATH} from '@tramo/domain';
import type {Request, RequestHandler, Response} from 'express';
import type {Logger} from 'pino';
import {pinoHttp} from 'pino-http';
import {serializeError} from '../createLogger.ts';

const REQUEST_ID_HEADER = 'x-request-id';
const TRACKING_TOKEN = new RegExp(`(?<=${TRACKING_PATH}/+)[^/]+`, 'gi');

/** Keeps a proxy's id, so that one id finds the request in both logs. */
function assignRequestId(
  request: IncomingMessage,
  response: ServerResponse,
): string {
  const receivedId = String(request.headers[REQUEST_ID_HEADER] ?? '');
  const requestId = /^[\w-]{1,64}$/.test(receivedId)
    ? receivedId
    : randomUUID();
  response.setHeader(REQUEST_ID_HEADER, requestId);
  return requestId;
}

/** An unsent response still has the default 200. As in nginx's log, 499 means that the client left. */
function getLoggedStatus({
  req,
  writableEnded,
  statusCode,
}: ServerResponse): number {
  const socketError: NodeJS.ErrnoException | null = req.socket.errored;
  if (socketError?.code === 'ERR_HTTP_REQUEST_TIMEOUT') {
    return 408;
  }
  return writableEnded ? statusCode : 499;
}

interface LogFields {
  companyId: string;
  actorId: string;
}

/** Adds `fields` to the request's log line. */
export function setLogFields(response: Response, fields: LogFields): void {
  response.locals.logFields = fields;
}

/** Logs no other header, no query string and no body: they hold tokens and recipient data. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    genReqId: assignRequestId,
    customProps: (_request, response) => ({
      ...(response.locals.logFields as LogFields | undefined),
    }),
    wrapSerializers: false,
    customLogLevel: (_request, response) =>
      response.statusCode >= 500 ? 'error' : 'info',
    serializers: {
      req: ({id, method, originalUrl}: Request) => ({
        id,
        method,
        path: originalUrl.split('?')[0]?.replace(TRACKING_TOKEN, ':token'),
      }),
      res: (response: ServerResponse) => ({
        statusCode: getLoggedStatus(response),
      }),
      err: serializeError,
    },
  });
}
