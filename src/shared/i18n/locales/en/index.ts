import type {ApiErrorCode} from '@/shared/api/ApiError';
import {accounts} from './accounts';
import {administration} from './administration';
import {cash} from './cash';
import {columnCheck} from './columnCheck';
import {common} from './common';
import {companySettings} from './companySettings';
import {dashboard} from './dashboard';
import {doorstep} from './doorstep';
import {driver} from './driver';
import {importRepairs} from './importRepairs';
import {imports} from './imports';
import {inventory} from './inventory';
import {notifications} from './notifications';
import {periodEnd} from './periodEnd';
import {pins} from './pins';
import {planning} from './planning';
import {prices} from './prices';
import {proofs} from './proofs';
import {publicPages} from './publicPages';
import {recovery} from './recovery';
import {reports} from './reports';
import {routeChanges} from './routeChanges';
import {routes} from './routes';
import {settlements} from './settlements';
import {shipmentFilters} from './shipmentFilters';
import {shipments} from './shipments';
import {visitTerms} from './visitTerms';
import {warehouse} from './warehouse';
import {warnings} from './warnings';

export const en = {
  ...accounts,
  ...administration,
  ...cash,
  ...columnCheck,
  ...common,
  ...companySettings,
  ...dashboard,
  ...doorstep,
  ...driver,
  ...importRepairs,
  ...imports,
  ...inventory,
  ...notifications,
  ...periodEnd,
  ...pins,
  ...planning,
  ...prices,
  ...proofs,
  ...publicPages,
  ...recovery,
  ...reports,
  ...routeChanges,
  ...routes,
  ...settlements,
  ...shipmentFilters,
  ...shipments,
  ...visitTerms,
  ...warehouse,
  ...warnings,
  errors: {
    ...accounts.errors,
    ...administration.errors,
    ...cash.errors,
    ...common.errors,
    ...importRepairs.errors,
    ...imports.errors,
    ...inventory.errors,
    ...periodEnd.errors,
    ...proofs.errors,
    ...routes.errors,
    ...settlements.errors,
    ...shipments.errors,
    ...warehouse.errors,
  } satisfies Record<ApiErrorCode, string>,
};
