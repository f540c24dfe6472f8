import {randomUUID} from 'node:crypto';
import {negateAmount, type Settlement} from '@tramo/domain';
import type {RequestContext} from '../../platform/context.ts';
import {editDraft} from '../settlements/editDraft.ts';
import {CASH_TEXT} from './cashText.ts';
import {assertDeductionsAreCovered} from './settleCash.ts';

/** Adds an adjustment, which can be removed like any other until the draft closes. */
export function deductShortage(
  context: RequestContext,
  settlementId: string,
  amount: string,
): Promise<Settlement> {
  return editDraft(context, settlementId, async (draft, currency, scope) => {
    const deduction = {
      id: randomUUID(),
      desc: CASH_TEXT[context.company.locale].shortage,
      amount: negateAmount(amount),
      currency,
      isCashDeduction: true,
    };
    const adjustments = [...draft.adjustments, deduction];
    await assertDeductionsAreCovered(scope, {...draft, adjustments}, currency);
    return {adjustments};
  });
}
