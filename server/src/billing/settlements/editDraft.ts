import {randomUUID} from 'node:crypto';
import {
  assertAdjustmentLimit,
  assertDateOrder,
  assertSettlementIsDraft,
  requireRecord,
  type NewAdjustment,
  type NewSettlement,
  type Settlement,
} from '@tramo/domain';
import type {CommandContext, RequestContext} from '../../platform/context.ts';
import {readSnapshot} from '../../platform/db/readSnapshot.ts';
import {runCommand} from '../../platform/db/runCommand.ts';
import {getParty} from '../rates/partyQueries.ts';
import {getSettlement} from './readSettlements.ts';
import {
  deleteDraft,
  getSettlementRow,
  insertDraft,
  updateDraft,
  type DraftTerms,
} from './settlementQueries.ts';

/** Runs a command that returns a draft's id, then computes the draft outside the company's lock. */
async function runDraftCommand(
  context: RequestContext,
  command: (context: CommandContext) => Promise<string>,
): Promise<Settlement> {
  const settlementId = await runCommand(context, commandContext => {
    commandContext.publishChange({type: 'settlements_changed'});
    return command(commandContext);
  });
  return readSnapshot(context, snapshot =>
    getSettlement(snapshot, settlementId),
  );
}

export function createDraft(
  context: RequestContext,
  draft: NewSettlement,
): Promise<Settlement> {
  return runDraftCommand(context, async commandContext => {
    await getParty(commandContext, draft);
    assertDateOrder(draft.periodFrom, draft.periodTo);
    return (await insertDraft(commandContext, draft)).id;
  });
}

export function editDraft(
  context: RequestContext,
  settlementId: string,
  getChanges: (
    draft: DraftTerms,
    currency: string,
    context: CommandContext,
  ) => Partial<DraftTerms> | Promise<Partial<DraftTerms>>,
): Promise<Settlement> {
  return runDraftCommand(context, async commandContext => {
    const row = await getSettlementRow(commandContext, settlementId);
    assertSettlementIsDraft(row);
    const party = await getParty(commandContext, row);
    const currency = party.currency ?? context.company.currency;
    const draft = {
      ...row,
      ...(await getChanges(row, currency, commandContext)),
    };
    assertDateOrder(draft.periodFrom, draft.periodTo);
    assertAdjustmentLimit(draft.adjustments);
    await updateDraft(commandContext, draft);
    return settlementId;
  });
}

export function addAdjustment(
  context: RequestContext,
  settlementId: string,
  adjustment: NewAdjustment,
): Promise<Settlement> {
  return editDraft(context, settlementId, ({adjustments}, currency) => ({
    adjustments: [...adjustments, {...adjustment, currency, id: randomUUID()}],
  }));
}

export function removeAdjustment(
  context: RequestContext,
  settlementId: string,
  adjustmentId: string,
): Promise<Settlement> {
  return editDraft(context, settlementId, ({adjustments}) => {
    const adjustment = requireRecord(
      adjustments.find(({id}) => id === adjustmentId),
      'adjustment',
      adjustmentId,
    );
    return {adjustments: adjustments.filter(other => other !== adjustment)};
  });
}

export async function removeDraft(
  context: CommandContext,
  settlementId: string,
): Promise<Settlement> {
  const settlement = await getSettlement(context, settlementId);
  assertSettlementIsDraft(settlement);

  await deleteDraft(context, settlementId);
  context.publishChange({type: 'settlements_changed'});
  return settlement;
}
