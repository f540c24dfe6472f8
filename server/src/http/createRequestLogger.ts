import type {IncomingMessage, ServerResponse} from 'node:http';
import type {RequestHandler} from 'express';
import type {Logger} from 'pino';
import {pinoHttp} from 'pino-http';
import {serializeError} from '../lib/createLogger.ts';

/** Logs no header, query string or body: they hold tokens and recipient data. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    customLogLevel: (_request, response) =>
      response.statusCode >= 500 ? 'error' : 'info',
    serializers: {
      req: ({method, url}: IncomingMessage) => ({
        method,
        path: url?.split('?')[0],
      }),
      res: ({statusCode}: ServerResponse) => ({statusCode}),
      err: serializeError,
    },
  });
}
