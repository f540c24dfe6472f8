import {once} from 'node:events';
import http from 'node:http';
import {startListening} from '@tramo/server/platform/http/startListening.ts';
import express from 'express';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../../dev/server/databaseAdmin.ts';
import {startFakeServer} from '../../fake-server/startFakeServer.ts';
import {startRealServer} from '../startRealServer.ts';

// Hosts both servers outside Jest's module system. A control server creates their companies and users.

const databaseUrl = await createTemporaryDatabase();
const servers = {
  real: await startRealServer({databaseUrl}),
  'in-memory': await startFakeServer(),
};

const controlApp = express()
  .post('/:serverName/companies', express.json(), async (request, response) => {
    response.json(
      await servers[request.params.serverName].createCompany(
        request.body.company,
        request.body.admin,
      ),
    );
  })
  .post('/:serverName/users', express.json(), async (request, response) => {
    response.json(
      await servers[request.params.serverName].createUser(
        request.body.companyId,
        request.body.user,
      ),
    );
  });
const controlPort = await startListening(
  http.createServer(controlApp),
  '127.0.0.1',
  0,
);
process.send(
  JSON.stringify({
    real: servers.real.url,
    'in-memory': servers['in-memory'].url,
    control: `http://127.0.0.1:${controlPort}`,
  }),
);

await once(process, 'disconnect');
await servers.real.stopServer();
await dropDatabase(databaseUrl);
process.exit();
