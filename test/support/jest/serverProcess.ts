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
import {startUpgradedServer} from '../startUpgradedServer.ts';

// Hosts both servers outside Jest's module system. A control server creates their companies and users.

const databaseUrl = await createTemporaryDatabase();
const servers = {
  real: await startRealServer({databaseUrl}),
  'in-memory': await startFakeServer(),
};

const upgradedServers = [];

const controlApp = express()
  .post('/upgraded-servers', async (_request, response) => {
    const server = await startUpgradedServer();
    upgradedServers.push(server);
    response.json({url: server.url});
  })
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
await Promise.all(
  [servers.real, ...upgradedServers].map(server => server.stopServer()),
);
await dropDatabase(databaseUrl);
process.exit();
