import {cashEndpoints, getScopedDriverId} from '@tramo/domain';
import {createPage} from '../../platform/db/query.ts';
import {
  handleCommand,
  handleEndpoint,
  handleSnapshotRead,
} from '../../platform/http/endpointHandler.ts';
import {
  getUnstoredDraft,
  getVisibleSettlementRow,
} from '../settlements/readSettlements.ts';
import {recordDeposit, reverseCashEntry} from './cashCommands.ts';
import {listCashBalances, listCashEntries} from './cashQueries.ts';
import {listSettlementCollections} from './collectionQueries.ts';
import {deductShortage} from './deductShortage.ts';

export const cashRouter = [
  handleEndpoint(cashEndpoints.listBalances, async (context, {query}) => ({
    items: await listCashBalances(
      context,
      getScopedDriverId(context.accessScope) ?? query.driverId,
    ),
  })),

  handleEndpoint(cashEndpoints.listEntries, (context, {query}) =>
    listCashEntries(context, query),
  ),

  handleCommand(cashEndpoints.createDeposit, (context, {body}) =>
    recordDeposit(context, body),
  ),

  handleCommand(cashEndpoints.reverseEntry, (context, {params}) =>
    reverseCashEntry(context, params.id),
  ),

  handleEndpoint(cashEndpoints.deductShortage, (context, {params, body}) =>
    deductShortage(context, params.id, body.amount),
  ),

  handleSnapshotRead(
    cashEndpoints.listCollections,
    async (context, {params, query}) => {
      const settlement = await getVisibleSettlementRow(context, params.id);
      return createPage(
        await listSettlementCollections(context, settlement, query),
        query.limit,
      );
    },
  ),

  handleSnapshotRead(
    cashEndpoints.listPreviewCollections,
    async (context, {query}) => {
      const draft = await getUnstoredDraft(context, query);
      return createPage(
        await listSettlementCollections(context, draft, query),
        query.limit,
      );
    },
  ),
];
