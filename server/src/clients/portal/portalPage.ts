import {
  dateSchema,
  getAccessScope,
  idParamsSchema,
  parseRequestPart,
  PORTAL_PATH,
} from '@tramo/domain';
import type {Request, Response} from 'express';
import {z} from 'zod';
import type {
  RequestContext,
  ServerDependencies,
} from '../../platform/context.ts';
import {createKeyedQueue} from '../../platform/createKeyedQueue.ts';
import {createDisconnectSignal} from '../../platform/http/createDisconnectSignal.ts';
import {setLogFields} from '../../platform/http/createRequestLogger.ts';
import {sendFile, type FileResult} from '../../platform/http/sendResult.ts';
import {createPageFormat, type PageFormat} from '../pages/createPageFormat.ts';
import type {Figure, Link, List} from '../pages/pageParts.ts';
import {selectLocale} from '../pages/selectLocale.ts';
import {buildQueryString, sendPage, type PageView} from '../pages/sendPage.ts';
import {parseFields} from './forms.ts';
import {
  findPortalSession,
  readSessionToken,
  type PortalSession,
} from './portalSession.ts';

const TABS = [
  {name: 'shipments', path: ''},
  {name: 'proofs', path: '/proofs'},
  {name: 'uploads', path: '/uploads'},
  {name: 'manifests', path: '/manifests'},
  {name: 'invoices', path: '/invoices'},
  {name: 'account', path: '/account'},
] as const;
type TabName = (typeof TABS)[number]['name'];

/** Keeps one client from filling the worker queues, which the office shares. */
const clientQueue = createKeyedQueue('portal', {
  concurrency: 1,
  maxWaitingCount: 10,
  timeoutMs: 60_000,
});

const dateQuerySchema = z.object({date: dateSchema.optional()});

/** One request of a signed-in user. */
export interface PortalRequest extends PortalSession {
  context: RequestContext;
  format: PageFormat;
  request: Request;
  response: Response;
}

export interface PortalPage {
  method: 'get' | 'post';
  /** Relative to `PORTAL_PATH`. */
  path: string;
  /** Serves a client's requests for this page one at a time. */
  isQueued?: boolean;
  handleRequest(portalRequest: PortalRequest): void | Promise<void>;
}

export interface ReportView extends PageView {
  download?: Link;
  dateField?: {label: string; value: string};
  figures?: Figure[];
  lists: List[];
  nextHref?: string | null;
}

export function defineDownload(
  path: string,
  createFile: (portalRequest: PortalRequest) => Promise<FileResult>,
): PortalPage {
  return {
    method: 'get',
    path,
    isQueued: true,
    handleRequest: async portalRequest =>
      sendFile(portalRequest.response, await createFile(portalRequest)),
  };
}

export function readId(request: Request): string {
  return parseRequestPart(idParamsSchema, request.params, 'params').id;
}

/** Reads a report's `dateField`, which defaults to today. */
export function readDate({request, company}: PortalRequest): string {
  return parseFields(dateQuerySchema, request.query).date ?? company.today;
}

export function buildNextHref(
  request: Request,
  cursor: string | null,
): string | null {
  return cursor && buildQueryString({...request.query, cursor});
}

export function sendPortalPage<View extends PageView>(
  {response, format: {locale, text}, company, client}: PortalRequest,
  currentTab: TabName,
  template: string,
  view: View,
): void {
  const tabs = TABS.map(({name, path}) => ({
    label: text.tabs[name],
    href: PORTAL_PATH + path,
    isCurrent: name === currentTab,
  }));
  sendPage(
    response,
    {locale, header: {title: company.name, subtitle: client.name, tabs}},
    template,
    view,
  );
}

export function sendReport(
  portalRequest: PortalRequest,
  currentTab: TabName,
  view: ReportView,
): void {
  sendPortalPage(portalRequest, currentTab, 'report', view);
}

/** Authenticates the cookie and applies the user's limits, before the page's handler. */
export async function servePortalPage(
  dependencies: ServerDependencies,
  page: PortalPage,
  request: Request,
  response: Response,
): Promise<void> {
  const signal = createDisconnectSignal(response);
  const session = await findPortalSession(
    dependencies,
    readSessionToken(request),
  );
  if (!session) {
    response.redirect(303, `${PORTAL_PATH}/sign-in`);
    return;
  }

  const {user, company, client} = session;
  setLogFields(response, {companyId: company.id, actorId: user.id});
  const context: RequestContext = {
    dependencies,
    db: dependencies.pool,
    companyId: company.id,
    company,
    actor: user,
    accessScope: getAccessScope(user),
    now: dependencies.clock.now(),
    signal,
    idempotencyKey: null,
  };
  const format = createPageFormat(
    selectLocale(request, company.locale),
    company,
  );
  const portalRequest = {...session, context, format, request, response};

  async function handleRequest(): Promise<void> {
    signal.throwIfAborted();
    await page.handleRequest(portalRequest);
  }

  await dependencies.requestLimiter.admitRequest(user.id, () =>
    page.isQueued
      ? clientQueue.enqueueOperation(client.id + page.path, handleRequest)
      : handleRequest(),
  );
}
