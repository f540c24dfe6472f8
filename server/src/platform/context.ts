import type {ChangeMessage, Company, User} from '@tramo/domain';
import type pg from 'pg';
import type {Logger} from 'pino';
import type {Geocoder} from '../geocoding/createGeocoder.ts';
import type {MediaStore} from './createMediaStore.ts';
import type {ChangePublisher} from './db/createChangePublisher.ts';
import type {Database} from './db/query.ts';
import type {WorkerPool} from './workers/createWorkerPool.ts';

interface Clock {
  now(): Date;
}

/** What an entry point hands to `createServer`. */
export interface ServerDependencies {
  pool: pg.Pool;
  mediaStore: MediaStore;
  geocoder: Geocoder;
  workerPool: WorkerPool;
  changePublisher: ChangePublisher;
  clock: Clock;
  logger: Logger;
  tokenSecret: string;
  /** Browser origins that may call the API. The phone app needs none. */
  allowedOrigins?: string[];
  /** The number of reverse proxies whose X-Forwarded-For entries give the client's address. */
  trustedProxyCount?: number;
}

/** What every query takes: a connection, and the company whose rows it may touch. */
export interface CompanyScope {
  db: Database;
  companyId: string;
}

export interface IdempotencyKey {
  key: string;
  requestHash: string;
}

/** One authenticated request. */
export interface RequestContext extends CompanyScope {
  dependencies: ServerDependencies;
  user: User;
  company: Company;
  now: Date;
  idempotencyKey: IdempotencyKey | null;
}

/** A request inside `runCommand`: `db` is the transaction that holds the company's lock. */
export interface CommandContext extends RequestContext {
  /** Queues a message that is sent after the commit. */
  publishChange: (message: ChangeMessage) => void;
}
