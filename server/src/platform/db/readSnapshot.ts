import type {RequestContext} from '../context.ts';
import {runTransaction} from './runTransaction.ts';

/** Runs `read` in one transaction whose statements all see the same committed state. It takes no lock. */
export function readSnapshot<Result>(
  context: RequestContext,
  read: (context: RequestContext) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context.dependencies.pool, async db => {
    await db.query(
      'SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY',
    );
    return read({...context, db});
  });
}
