import {settlementEndpoints} from '@tramo/domain';
import {createPage} from '../../platform/db/query.ts';
import {
  handleCommand,
  handleEndpoint,
} from '../../platform/http/endpointHandler.ts';
import {closeSettlement} from './closeSettlement.ts';
import {
  exportSettlementPdf,
  exportSettlementXlsx,
} from './documents/exportSettlement.ts';
import {
  addAdjustment,
  createDraft,
  removeAdjustment,
  removeDraft,
  editDraft,
} from './editDraft.ts';
import {listPartyBalances} from './listPartyBalances.ts';
import {getSettlement, listSettlements} from './readSettlements.ts';
import {listSettlementStops} from './settlementStopQueries.ts';

export const settlementRouter = [
  handleEndpoint(
    settlementEndpoints.listBalances,
    async (context, {query}) => ({
      items: await listPartyBalances(context, query),
    }),
  ),

  handleEndpoint(settlementEndpoints.list, (context, {query}) =>
    listSettlements(context, query),
  ),

  handleEndpoint(settlementEndpoints.get, (context, {params}) =>
    getSettlement(context, params.id),
  ),

  handleEndpoint(
    settlementEndpoints.listStops,
    async (context, {params, query}) => {
      const settlement = await getSettlement(context, params.id);
      return createPage(
        await listSettlementStops(context, settlement, query),
        query.limit,
      );
    },
  ),

  handleEndpoint(settlementEndpoints.getPdf, (context, {params, query}) =>
    exportSettlementPdf(context, params.id, query.locale),
  ),

  handleEndpoint(settlementEndpoints.getXlsx, (context, {params, query}) =>
    exportSettlementXlsx(context, params.id, query.locale),
  ),

  handleEndpoint(settlementEndpoints.create, (context, {body}) =>
    createDraft(context, body),
  ),

  handleEndpoint(settlementEndpoints.update, (context, {params, body}) =>
    editDraft(context, params.id, () => body),
  ),

  handleEndpoint(settlementEndpoints.addAdjustment, (context, {params, body}) =>
    addAdjustment(context, params.id, body),
  ),

  handleEndpoint(settlementEndpoints.deleteAdjustment, (context, {params}) =>
    removeAdjustment(context, params.id, params.adjustmentId),
  ),

  handleCommand(settlementEndpoints.delete, (context, {params}) =>
    removeDraft(context, params.id),
  ),

  handleCommand(settlementEndpoints.close, (context, {params, body}) =>
    closeSettlement(context, params.id, body.expectedTotal),
  ),
];
