import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {hashSync} from '@node-rs/argon2';
import {newUserSchema} from '@tramo/domain';
import {storeCompany} from '@tramo/server/companies/createCompany.ts';
import {insertUser} from '@tramo/server/users/userQueries.ts';
import {startLocalServer} from '../../dev/server/startLocalServer.ts';
import {testClock} from './testClock.ts';

/** A hash states its own cost, so the server also verifies this one cheaply. */
function hashAtMinimumCost(password) {
  return hashSync(password, {memoryCost: 8, timeCost: 1});
}

/** Starts the real server with the test clock and a temporary media directory. */
export async function startRealServer(options) {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'tramo-media-'));
  const server = await startLocalServer({
    mediaDirectory,
    clock: testClock,
    ...options,
  });
  const {pool, clock} = server.dependencies;
  return {
    ...server,
    createCompany: (company, admin) =>
      storeCompany(pool, company, admin, hashAtMinimumCost(admin.password)),
    createUser: (companyId, user) =>
      insertUser(
        {db: pool, companyId},
        newUserSchema.parse(user),
        hashAtMinimumCost(user.password),
      ),
    advanceTime: durationMs =>
      server.setTime(new Date(clock.now().getTime() + durationMs)),
    async stopServer() {
      await server.stopServer();
      await rm(mediaDirectory, {recursive: true});
    },
  };
}
