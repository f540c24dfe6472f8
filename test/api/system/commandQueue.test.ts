import {clientEndpoints} from '@tramo/domain';
import {runCommand} from '@tramo/server/platform/db/runCommand.ts';
import {runTransaction} from '@tramo/server/platform/db/runTransaction.ts';
import {expect} from 'vitest';
import {test} from '../../support/apiTest.ts';

test("commands that wait for one company's lock leave connections for another company", async ({
  server: {dependencies},
  company,
}) => {
  const busyCompanyId = crypto.randomUUID();
  let waitingCommands;

  const response = await runTransaction(
    dependencies.pool,
    () => {
      waitingCommands = Array.from(
        {length: dependencies.pool.options.max},
        () =>
          runCommand({dependencies, companyId: busyCompanyId}, () =>
            Promise.resolve(),
          ),
      );
      return company.admin.send(clientEndpoints.create, {
        body: {name: 'Globex'},
      });
    },
    busyCompanyId,
  );

  await Promise.all(waitingCommands);
  expect(response.status).toBe(201);
});
