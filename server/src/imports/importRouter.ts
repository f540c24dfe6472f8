import {
  importEndpoints,
  pinEndpoints,
  savedImportEndpoints,
  summarizeImportRows,
} from '@tramo/domain';
import {runCommand} from '../platform/db/runCommand.ts';
import {
  handleCommand,
  handleEndpoint,
} from '../platform/http/endpointHandler.ts';
import {createImport} from './createImport.ts';
import {editImport, setColumnMapping} from './editImport.ts';
import {editImportRow} from './editImportRow.ts';
import {enqueueImportRequest} from './enqueueImportRequest.ts';
import {correctRowLocation, listDoubtfulRowPins} from './importPins.ts';
import {
  getOpenBatch,
  listImportBatches,
  updateImportState,
} from './importQueries.ts';
import {renderImportTemplate} from './renderImportTemplate.ts';
import {
  countImportedShipments,
  moveImport,
  undoImport,
} from './savedImportCommands.ts';
import {saveImport} from './saveImport.ts';
import {setCodePrefix} from './setCodePrefix.ts';
import {
  getImportBatch,
  getImportRow,
  listImportRows,
} from './validateImport.ts';

export const importRouter = [
  handleEndpoint(importEndpoints.list, (context, {query}) =>
    listImportBatches(context, query),
  ),

  handleEndpoint(importEndpoints.create, (context, {body, file}) =>
    enqueueImportRequest(context, () => createImport(context, body, file)),
  ),

  handleEndpoint(importEndpoints.get, (context, {params}) =>
    enqueueImportRequest(context, () => getImportBatch(context, params.id)),
  ),

  handleEndpoint(importEndpoints.update, (context, {params, body}) =>
    enqueueImportRequest(context, () => editImport(context, params.id, body)),
  ),

  handleEndpoint(importEndpoints.listRows, (context, {params, query}) =>
    enqueueImportRequest(context, () =>
      listImportRows(context, params.id, query),
    ),
  ),

  handleEndpoint(importEndpoints.getRow, (context, {params}) =>
    enqueueImportRequest(context, () =>
      getImportRow(context, params.id, params.row),
    ),
  ),

  handleEndpoint(importEndpoints.updateRow, (context, {params, body}) =>
    enqueueImportRequest(context, () =>
      editImportRow(context, params.id, params.row, body),
    ),
  ),

  handleEndpoint(importEndpoints.setColumnMapping, (context, {params, body}) =>
    enqueueImportRequest(context, () =>
      setColumnMapping(context, params.id, body.columnMapping),
    ),
  ),

  handleEndpoint(importEndpoints.setCodePrefix, (context, {params, body}) =>
    enqueueImportRequest(context, () =>
      runCommand(context, commandContext =>
        setCodePrefix(commandContext, params.id, body.codePrefix),
      ),
    ),
  ),

  handleEndpoint(importEndpoints.save, (context, {params, body}) =>
    enqueueImportRequest(context, () =>
      saveImport(context, params.id, body.skipInvalid),
    ),
  ),

  handleCommand(importEndpoints.discard, async (context, {params}) => {
    await getOpenBatch(context, params.id);
    await updateImportState(
      context,
      params.id,
      'discarded',
      summarizeImportRows([]),
    );
    return getImportBatch(context, params.id);
  }),

  handleEndpoint(savedImportEndpoints.countShipments, (context, {params}) =>
    countImportedShipments(context, params.id),
  ),

  handleCommand(savedImportEndpoints.undo, (context, {params}) =>
    undoImport(context, params.id),
  ),

  handleCommand(savedImportEndpoints.move, (context, {params, body}) =>
    moveImport(context, params.id, body.clientId),
  ),

  handleEndpoint(importEndpoints.getTemplate, renderImportTemplate),

  handleEndpoint(pinEndpoints.listDoubtfulRows, (context, {params}) =>
    enqueueImportRequest(context, () =>
      listDoubtfulRowPins(context, params.id),
    ),
  ),

  handleEndpoint(pinEndpoints.correctRow, (context, {params, body}) =>
    enqueueImportRequest(context, async () => {
      await runCommand(context, commandContext =>
        correctRowLocation(commandContext, params.id, params.row, body),
      );
      return getImportBatch(context, params.id);
    }),
  ),
];
