import {readFile} from 'node:fs/promises';
import http from 'node:http';
import {tmpdir} from 'node:os';
import {assertPermission, systemEndpoints} from '@tramo/domain';
import {createMediaStore} from '@tramo/server/platform/createMediaStore.ts';
import {
  rejectUnknownPath,
  sendError,
} from '@tramo/server/platform/http/errorMiddleware.ts';
import {
  readBearerToken,
  readRequest,
} from '@tramo/server/platform/http/readRequest.ts';
import {sendResult} from '@tramo/server/platform/http/sendResult.ts';
import {startListening} from '@tramo/server/platform/http/startListening.ts';
import express from 'express';
import {
  accountHandlers,
  addAccount,
  findAccountByToken,
  issueSession,
} from './accountHandlers.ts';
import {dashboardHandlers} from './dashboardHandlers.ts';
import {importHandlers} from './importHandlers.ts';
import {proofHandlers} from './proofHandlers.ts';
import {routeHandlers} from './routeHandlers.ts';
import {settlementHandlers} from './settlementHandlers.ts';
import {shipmentHandlers} from './shipmentHandlers.ts';
import {createCompanyStore} from './store.ts';
import {warehouseHandlers} from './warehouseHandlers.ts';

/** Pairs of an endpoint and its `(context, request)` implementation. */
const HANDLERS = [
  [systemEndpoints.getHealth, () => ({status: 'ok'})],
  ...accountHandlers,
  ...dashboardHandlers,
  ...importHandlers,
  ...proofHandlers,
  ...routeHandlers,
  ...settlementHandlers,
  ...shipmentHandlers,
  ...warehouseHandlers,
];

/** Serves the API from maps. Every rule comes from the domain and the real server's parsers. */
export async function startFakeServer() {
  const accounts = [];
  const app = express();
  const mediaStore = createMediaStore(tmpdir());

  for (const [endpoint, implementation] of HANDLERS) {
    app[endpoint.method](endpoint.path, async (request, response) => {
      const account =
        endpoint.permission === 'public'
          ? null
          : findAccountByToken(accounts, readBearerToken(request));
      if (account) {
        assertPermission(account.user.role, endpoint.permission);
      }
      const context = {accounts, store: account?.store, user: account?.user};
      const {file, ...parts} = await readRequest(
        endpoint,
        request,
        response,
        mediaStore,
      );
      const result = await Promise.resolve(file && readFile(file.path))
        .then(bytes =>
          implementation(context, {...parts, file: {...file, bytes}}),
        )
        .finally(() => file && mediaStore.discardTemporaryFile(file.path));
      sendResult(endpoint, response, result);
    });
  }
  app.use(rejectUnknownPath, sendError);

  return {
    url: `http://127.0.0.1:${await startListening(http.createServer(app), '127.0.0.1', 0)}`,
    createCompany(settings, admin) {
      const store = createCompanyStore(settings);
      return issueSession(
        addAccount({accounts, store}, {...admin, role: 'admin'}),
      );
    },
    createUser(companyId, user) {
      const {store} = accounts.find(
        account => account.user.companyId === companyId,
      );
      return issueSession(addAccount({accounts, store}, user));
    },
  };
}
