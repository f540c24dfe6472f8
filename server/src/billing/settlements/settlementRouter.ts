import {settlementEndpoints} from '@tramo/domain';
import {
  handleCommand,
  handleEndpoint,
  handleSnapshotRead,
} from '../../platform/http/endpointHandler.ts';
import {closeBalance} from './closeBalance.ts';
import {closeSettlement} from './closeSettlement.ts';
import {exportPeriod} from './documents/exportPeriod.ts';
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
import {getPayEstimate} from './getPayEstimate.ts';
import {listPartyBalances} from './listPartyBalances.ts';
import {getSettlementStopPage} from './listSettlementStops.ts';
import {
  getSettlement,
  getUnstoredDraft,
  getVisibleSettlementRow,
  listSettlements,
  previewSettlement,
} from './readSettlements.ts';
import {setPaymentStatus} from './setPaymentStatus.ts';

export const settlementRouter = [
  handleSnapshotRead(
    settlementEndpoints.listBalances,
    async (context, {query}) => ({
      items: await listPartyBalances(context, query),
    }),
  ),

  handleSnapshotRead(settlementEndpoints.getPreview, (context, {query}) =>
    previewSettlement(context, query),
  ),

  handleSnapshotRead(
    settlementEndpoints.listPreviewStops,
    async (context, {query}) => {
      const draft = await getUnstoredDraft(context, query);
      return getSettlementStopPage(context, draft, query);
    },
  ),

  handleEndpoint(settlementEndpoints.getPreviewPdf, (context, {query}) =>
    exportSettlementPdf(
      context,
      snapshot => previewSettlement(snapshot, query),
      query.locale,
    ),
  ),

  handleEndpoint(settlementEndpoints.getPreviewXlsx, (context, {query}) =>
    exportSettlementXlsx(
      context,
      snapshot => previewSettlement(snapshot, query),
      query.locale,
    ),
  ),

  handleSnapshotRead(settlementEndpoints.list, (context, {query}) =>
    listSettlements(context, query),
  ),

  handleSnapshotRead(settlementEndpoints.get, (context, {params}) =>
    getSettlement(context, params.id),
  ),

  handleSnapshotRead(
    settlementEndpoints.listStops,
    async (context, {params, query}) => {
      const settlement = await getVisibleSettlementRow(context, params.id);
      return getSettlementStopPage(context, settlement, query);
    },
  ),

  handleEndpoint(settlementEndpoints.getPdf, (context, {params, query}) =>
    exportSettlementPdf(
      context,
      snapshot => getSettlement(snapshot, params.id),
      query.locale,
    ),
  ),

  handleEndpoint(settlementEndpoints.getXlsx, (context, {params, query}) =>
    exportSettlementXlsx(
      context,
      snapshot => getSettlement(snapshot, params.id),
      query.locale,
    ),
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
    closeSettlement(context, params.id, body),
  ),

  handleCommand(settlementEndpoints.closeBalance, (context, {body}) =>
    closeBalance(context, body),
  ),

  handleCommand(
    settlementEndpoints.setPaymentStatus,
    (context, {params, body}) =>
      setPaymentStatus(context, params.id, body.isPaid),
  ),

  handleSnapshotRead(settlementEndpoints.getEstimate, context =>
    getPayEstimate(context, context.actor.id),
  ),

  handleEndpoint(settlementEndpoints.exportPeriod, (context, {query}) =>
    exportPeriod(context, query, query.locale),
  ),
];
