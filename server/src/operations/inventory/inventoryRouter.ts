import {countEndpoints, inventoryEndpoints} from '@tramo/domain';
import {createPage} from '../../platform/db/query.ts';
import {
  handleCommand,
  handleEndpoint,
} from '../../platform/http/endpointHandler.ts';
import {countBox} from './countBox.ts';
import {
  deleteCountScan,
  deleteCountScans,
  getInventoryCount,
} from './countQueries.ts';
import {exportInventory} from './exportInventory.ts';
import {getInventorySummary, listInventoryItems} from './inventoryQueries.ts';
import {listCountDifferences} from './listCountDifferences.ts';
import {reportMissingBox} from './reportMissingBox.ts';

export const inventoryRouter = [
  handleEndpoint(inventoryEndpoints.list, async (context, {query}) =>
    createPage(await listInventoryItems(context, query), query.limit),
  ),

  handleEndpoint(inventoryEndpoints.getSummary, (context, {query}) =>
    getInventorySummary(context, query),
  ),

  handleEndpoint(inventoryEndpoints.export, (context, {query}) =>
    exportInventory(context, query, query.locale),
  ),

  handleEndpoint(countEndpoints.get, getInventoryCount),

  handleEndpoint(countEndpoints.listDifferences, (context, {query}) =>
    listCountDifferences(context, query.type, query),
  ),

  handleCommand(countEndpoints.countBox, (context, {body}) =>
    countBox(context, body),
  ),

  handleCommand(countEndpoints.deleteScan, (context, {params}) =>
    deleteCountScan(context, params.id),
  ),

  handleCommand(countEndpoints.finish, deleteCountScans),

  handleCommand(countEndpoints.reportMissingBox, (context, {params}) =>
    reportMissingBox(context, params.id),
  ),
];
