import {cp, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {hashSync} from '@node-rs/argon2';
import {newUserSchema} from '@tramo/domain';
import {issueSession} from '@tramo/server/accounts/sessions/issueSession.ts';
import {insertUser} from '@tramo/server/accounts/users/userQueries.ts';
import {storeCompany} from '@tramo/server/settings/createCompany.ts';
import {startLocalServer} from '../../dev/server/startLocalServer.ts';
import {testClock} from './testClock.ts';

/** A hash states its own cost, so the server also verifies this one cheaply. */
function hashAtMinimumCost(password) {
  return hashSync(password, {memoryCost: 8, timeCost: 1});
}

/** Starts the real server with the test clock and a temporary media directory. */
export async function startRealServer({initialMediaDirectory, ...options}) {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'tramo-media-'));
  if (initialMediaDirectory) {
    await cp(initialMediaDirectory, mediaDirectory, {recursive: true});
  }
  let timeShiftMs = 0;
  const server = await startLocalServer({
    mediaDirectory,
    clock: {now: () => new Date(testClock.now().getTime() + timeShiftMs)},
    // No test looks up a name.
    resolveHost: async () => [],
    ...options,
  });
  const {dependencies} = server;
  const {pool, clock} = dependencies;
  // All test servers share PostgreSQL's connection limit, so each has a small pool.
  pool.options.max = 6;
  return {
    ...server,
    mediaDirectory,
    /** Returns the admin's session. */
    async createCompany(company, admin) {
      const passwordHash = hashAtMinimumCost(admin.password);
      const {id} = await storeCompany(pool, company, admin, passwordHash);
      return issueSession(dependencies, pool, id);
    },
    /** Returns the user's session. */
    async createUser(companyId, user) {
      const {id} = await insertUser(
        {db: pool, companyId},
        newUserSchema.parse(user),
        hashAtMinimumCost(user.password),
      );
      return issueSession(dependencies, pool, id);
    },
    advanceTime: durationMs =>
      server.setTime(new Date(clock.now().getTime() + durationMs)),
    /** Unlike `advanceTime`, it leaves the clock running. */
    shiftTime(durationMs) {
      timeShiftMs += durationMs;
    },
    resetTime() {
      timeShiftMs = 0;
      server.setTime(null);
    },
    async stopServer() {
      await server.stopServer();
      await rm(mediaDirectory, {recursive: true});
    },
  };
}
