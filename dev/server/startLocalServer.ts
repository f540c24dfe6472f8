import {
  closeDependencies,
  createDependencies,
} from '@tramo/server/app/createDependencies.ts';
import {
  createExpressApp,
  createServer,
} from '@tramo/server/app/createServer.ts';
import {prepareMediaDirectory} from '@tramo/server/app/prepareMediaDirectory.ts';
import type {ServerDependencies} from '@tramo/server/platform/context.ts';
import {createLogger} from '@tramo/server/platform/createLogger.ts';
import cors from 'cors';
import express from 'express';
import {RECEIVER_HOST} from './startWebhookReceiver.ts';

const DEV_TOKEN_SECRET = 'development-only-token-secret-000';

interface LocalServerOptions extends Partial<ServerDependencies> {
  databaseUrl: string;
  mediaDirectory: string;
  host?: string;
  port?: number;
  /** The origins of the browser preview. */
  allowedOrigins?: string[];
  trustedProxyCount?: number;
}

export interface LocalServer {
  url: string;
  dependencies: ServerDependencies;
  /** Fixes the server's clock; null lets it run again. */
  setTime: (time: Date | null) => void;
  stopServer: () => Promise<void>;
}

/** Runs the real server in this process, for development, seeding and tests. */
export async function startLocalServer({
  databaseUrl,
  mediaDirectory,
  host = '127.0.0.1',
  port = 0,
  allowedOrigins,
  trustedProxyCount,
  logger = createLogger('error'),
  clock = {now: () => new Date()},
  ...overrides
}: LocalServerOptions): Promise<LocalServer> {
  await prepareMediaDirectory(mediaDirectory);
  let fixedTime: Date | null = null;
  const dependencies: ServerDependencies = {
    ...createDependencies({
      databaseUrl,
      mediaDirectory,
      logger,
      tokenSecret: DEV_TOKEN_SECRET,
      webhookAllowedHosts: [RECEIVER_HOST],
    }),
    clock: {now: () => fixedTime ?? clock.now()},
    ...overrides,
  };
  const app = createExpressApp(dependencies, trustedProxyCount);
  const server = createServer(
    dependencies,
    allowedOrigins ? express().use(cors({origin: allowedOrigins}), app) : app,
  );

  const url = `http://127.0.0.1:${await server.startListening(host, port)}`;
  if (overrides.publicUrl === undefined) {
    dependencies.publicUrl = url;
  }

  return {
    url,
    dependencies,
    setTime(time) {
      fixedTime = time;
    },
    async stopServer() {
      await server.stopListening();
      await closeDependencies(dependencies);
    },
  };
}
