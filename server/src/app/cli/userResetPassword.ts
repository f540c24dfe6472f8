import {parseArgs} from 'node:util';
import {emailSchema} from '@tramo/domain';
import {z} from 'zod';
import {findCredentials} from '../../accounts/sessions/accountQueries.ts';
import {
  generatePassword,
  hashPassword,
} from '../../accounts/sessions/passwords.ts';
import {replacePassword} from '../../accounts/sessions/replacePassword.ts';
import {runTransaction} from '../../platform/db/runTransaction.ts';
import {parseSettings, runScript, runWithDatabase} from './script.ts';

const optionsSchema = z.object({email: emailSchema});

runScript(async () => {
  const {values} = parseArgs({options: {email: {type: 'string'}}});
  const {email} = parseSettings(optionsSchema, values, '--');

  await runWithDatabase(async pool => {
    const user = await findCredentials(pool, email);
    if (!user) {
      throw new Error(`No user has email=${email}`);
    }
    const password = generatePassword();
    const passwordHash = await hashPassword(password);
    await runTransaction(pool, db =>
      replacePassword(
        {db, companyId: user.companyId, actor: null, now: new Date()},
        user,
        passwordHash,
      ),
    );

    if (!user.active) {
      console.warn(
        `${user.email} cannot sign in until an admin reactivates the account.`,
      );
    }
    console.log(`Password (shown once): ${password}`);
  });
});
