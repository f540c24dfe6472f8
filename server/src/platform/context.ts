import type {
  AccessScope,
  Actor,
  ChangeMessage,
  Company,
  RecipientAddress,
  NewShipmentEvent,
  PublishedEvent,
  ShipmentLocation,
} from '@tramo/domain';
import type {Logger} from 'pino';
import type {Histogram} from 'prom-client';
import type {MediaStore} from './createMediaStore.ts';
import type {ChangePublisher} from './db/createChangePublisher.ts';
import type {DatabasePool} from './db/createPool.ts';
import type {Database} from './db/query.ts';
import type {RequestLimiter} from './http/createRequestLimiter.ts';
import type {WorkerPool} from './workers/createWorkerPool.ts';

interface Clock {
  now(): Date;
}

/** `postalCode` is that of the matched address point. */
export type GeocodedLocation = ShipmentLocation & {postalCode?: string};

export interface Geocoder {
  /** Returns one location per address, in order. */
  locateAddresses(
    company: Pick<Company, 'id' | 'country'>,
    addresses: RecipientAddress[],
  ): Promise<GeocodedLocation[]>;
}

/** Whom a bearer token stands for. */
export interface Caller {
  actor: Actor;
  accessScope: AccessScope;
  company: Company;
}

/** What an entry point hands to `createServer`. */
export interface ServerDependencies {
  pool: DatabasePool;
  mediaStore: MediaStore;
  geocoder: Geocoder;
  workerPool: WorkerPool;
  changePublisher: ChangePublisher;
  clock: Clock;
  logger: Logger;
  requestHistogram: Histogram;
  requestLimiter: RequestLimiter;
  tokenSecret: string;
  /** The origin at which recipients and clients reach the server. Null turns tracking links off. */
  publicUrl: string | null;
  /** The hosts that may receive webhooks at a private address, or over plain HTTP. */
  webhookAllowedHosts: string[];
  /** Resolves with the addresses of a webhook's host, or with none. It never rejects. */
  resolveHost: (hostname: string) => Promise<string[]>;
  /** Rejects while the server cannot store a write. */
  checkHealth(): Promise<void>;
  /** Rejects an access token or an API key that is not valid. */
  authenticateCaller(
    dependencies: ServerDependencies,
    bearerToken: string,
  ): Promise<Caller>;
  /** Adds an event's webhook deliveries to the command's transaction. */
  enqueueWebhooks(
    scope: TimedScope,
    shipmentIds: string[],
    event: PublishedEvent,
  ): Promise<void>;
}

/** What every query takes: a connection, and the company whose rows it may touch, which is $1 of its statement. */
export interface CompanyScope {
  db: Database;
  companyId: string;
}

/** For work that runs both in a request and in a job. */
export interface TimedScope extends CompanyScope {
  now: Date;
}

export interface IdempotencyKey {
  key: string;
  requestHash: string;
}

/** What a read needs. A tracking link gives this much, without a user. */
export interface ReadContext extends TimedScope {
  dependencies: ServerDependencies;
  /** Reads are limited to this scope. */
  accessScope: AccessScope;
  company: Company;
}

/** One authenticated request. */
export interface RequestContext extends ReadContext {
  /** Writes are attributed to the actor. */
  actor: Actor;
  idempotencyKey: IdempotencyKey | null;
  /** Aborts when the client leaves before its response. */
  signal: AbortSignal;
}

/** A request inside `runCommand`: `db` is the transaction that holds the company's lock. */
export interface CommandContext extends RequestContext {
  /** Queues a message that is sent after the commit. */
  publishChange: (message: ChangeMessage) => void;
  /** Queues an event whose webhooks are enqueued at the end of the transaction, when the shipments are final. */
  publishEvent: (shipmentIds: string[], event: NewShipmentEvent) => void;
}

/** What a change needs that a script can make too, under the company's lock. A script has no actor. */
export interface ChangeContext
  extends
    TimedScope,
    Pick<CommandContext, 'company' | 'publishChange' | 'publishEvent'> {
  actor: Actor | null;
}
