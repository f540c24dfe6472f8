import http from 'node:http';
import {PORTAL_PATH, TRACKING_PATH} from '@tramo/domain';
import compression from 'compression';
import express, {type Express} from 'express';
import helmet from 'helmet';
import {serveAssets} from '../clients/pages/sendPage.ts';
import {createPortalRouter} from '../clients/portal/portalRouter.ts';
import {createTrackingRouter} from '../clients/tracking/trackingRouter.ts';
import type {ServerDependencies} from '../platform/context.ts';
import {closeGracefully} from '../platform/http/closeGracefully.ts';
import {createRequestLogger} from '../platform/http/createRequestLogger.ts';
import {
  rejectUnknownPath,
  sendError,
} from '../platform/http/errorMiddleware.ts';
import {measureRequests} from '../platform/http/requestMetrics.ts';
import {startListening} from '../platform/http/startListening.ts';
import {apiRouter} from './apiRouter.ts';
import {serveLiveUpdates} from './live/serveLiveUpdates.ts';

const HTTP_TIMEOUTS_MS = {
  headersTimeout: 20_000,
  // Enough to receive a 10 MB file over a slow mobile connection.
  requestTimeout: 180_000,
};

/** Express's names for the loopback and private address ranges. */
const DEFAULT_PROXY_SUBNETS = ['loopback', 'linklocal', 'uniquelocal'];

export interface HttpServer {
  /** Resolves with the bound port. */
  startListening(host: string, port: number): Promise<number>;
  /** Resolves when the requests in flight have finished. */
  stopListening(): Promise<void>;
}

/** `trustedProxyCount` is the number of reverse proxies whose X-Forwarded-For entries give the client's address. */
export function createExpressApp(
  dependencies: ServerDependencies,
  trustedProxyCount: number | undefined,
): Express {
  const app = express();
  app.disable('etag');
  app.set('trust proxy', trustedProxyCount ?? DEFAULT_PROXY_SUBNETS);
  app.use(
    createRequestLogger(dependencies.logger),
    measureRequests(dependencies.requestHistogram),
    helmet(),
    compression({threshold: '4kb'}),
  );

  for (const handler of apiRouter) {
    app[handler.endpoint.method](handler.endpoint.path, (request, response) =>
      handler.handleRequest(dependencies, request, response),
    );
  }

  app.use('/assets', serveAssets);
  app.use(TRACKING_PATH, createTrackingRouter(dependencies));
  app.use(PORTAL_PATH, createPortalRouter(dependencies));

  return app.use(rejectUnknownPath, sendError);
}

export function createServer(
  dependencies: ServerDependencies,
  app: Express,
): HttpServer {
  const server = http.createServer(HTTP_TIMEOUTS_MS, app);
  const stopLiveUpdates = serveLiveUpdates(server, dependencies);

  return {
    startListening: (host, port) => startListening(server, host, port),
    stopListening() {
      stopLiveUpdates();
      return closeGracefully(server);
    },
  };
}
