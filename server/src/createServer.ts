import http from 'node:http';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import {apiRouter} from './apiRouter.ts';
import type {ServerDependencies} from './context.ts';
import {createRequestLogger} from './http/createRequestLogger.ts';
import {rejectUnknownPath, sendError} from './http/errorMiddleware.ts';

export function createServer(dependencies: ServerDependencies): http.Server {
  const {logger, allowedOrigins} = dependencies;
  const app = express();
  app.disable('etag');
  app.use(createRequestLogger(logger), helmet());
  if (allowedOrigins) {
    app.use(cors({origin: allowedOrigins}));
  }

  for (const handler of apiRouter) {
    app[handler.endpoint.method](handler.endpoint.path, (request, response) =>
      handler.handleRequest(dependencies, request, response),
    );
  }

  app.use(rejectUnknownPath, sendError);
  return http.createServer(app);
}
