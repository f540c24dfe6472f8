import http from 'node:http';
import express from 'express';
import type {ServerDependencies} from '../../platform/context.ts';
import {createPool} from '../../platform/db/createPool.ts';
import {closeGracefully} from '../../platform/http/closeGracefully.ts';
import {startListening} from '../../platform/http/startListening.ts';
import type {HttpServer} from '../createServer.ts';
import {createRegistry} from './createRegistry.ts';

/** Times are in milliseconds, and stay below Prometheus's scrape timeout. */
const METRICS_POOL_LIMITS = {
  max: 1,
  idleTimeoutMillis: 120_000,
  connectionTimeoutMillis: 2000,
  query_timeout: 2000,
};

/** Serves `GET /metrics` without authentication, so it has a port of its own. */
export function createMetricsServer(
  dependencies: ServerDependencies,
  databaseUrl: string,
): HttpServer {
  const pool = createPool(
    databaseUrl,
    dependencies.logger,
    METRICS_POOL_LIMITS,
  );
  const registry = createRegistry(dependencies, pool);
  const app = express();
  app.get('/metrics', async (_request, response) => {
    response.type(registry.contentType).end(await registry.metrics());
  });
  const server = http.createServer(app);

  return {
    startListening: (host, port) => startListening(server, host, port),
    async stopListening() {
      await closeGracefully(server);
      await pool.end();
    },
  };
}
