import {activityRouter} from '../accounts/activity/activityRouter.ts';
import {companyRouter} from '../accounts/companies/companyRouter.ts';
import {authRouter} from '../accounts/sessions/authRouter.ts';
import {cashRouter} from '../billing/cash/cashRouter.ts';
import {chargeRouter} from '../billing/charges/chargeRouter.ts';
import {rateRouter} from '../billing/rates/rateRouter.ts';
import {settlementRouter} from '../billing/settlements/settlementRouter.ts';
import {apiKeyRouter} from '../clients/api-keys/apiKeyRouter.ts';
import {webhookRouter} from '../clients/webhooks/webhookRouter.ts';
import {importRouter} from '../imports/importRouter.ts';
import {estimateRouter} from '../operations/estimates/estimateRouter.ts';
import {companyChangeRouter} from '../operations/company/companyChangeRouter.ts';
import {handoverRouter} from '../operations/handovers/handoverRouter.ts';
import {holdRouter} from '../operations/holds/holdRouter.ts';
import {inventoryRouter} from '../operations/inventory/inventoryRouter.ts';
import {mediaRouter} from '../operations/media/mediaRouter.ts';
import {notificationRouter} from '../operations/notifications/notificationRouter.ts';
import {planRouter} from '../operations/plans/planRouter.ts';
import {proofRouter} from '../operations/proofs/proofRouter.ts';
import {reviewRouter} from '../operations/review/reviewRouter.ts';
import {routeRouter} from '../operations/routes/routeRouter.ts';
import {locationRouter} from '../operations/shipments/locationRouter.ts';
import {shipmentRouter} from '../operations/shipments/shipmentRouter.ts';
import {warehouseRouter} from '../operations/warehouse/warehouseRouter.ts';
import {zoneRouter} from '../operations/zones/zoneRouter.ts';
import type {EndpointHandler} from '../platform/http/endpointHandler.ts';
import {dashboardRouter} from '../reports/dashboardRouter.ts';
import {reportRouter} from '../reports/performance/reportRouter.ts';
import {retentionRouter} from '../retention/retentionRouter.ts';
import {billingDetailsRouter} from '../settings/billing-details/billingDetailsRouter.ts';
import {clientRouter} from '../settings/clients/clientRouter.ts';
import {failureReasonRouter} from '../settings/failure-reasons/failureReasonRouter.ts';
import {instructionRouter} from '../settings/instructions/instructionRouter.ts';
import {userRouter} from '../settings/users/userRouter.ts';
import {createSystemRouter} from './systemRouter.ts';

const resourceHandlers: EndpointHandler[] = [
  ...activityRouter,
  ...apiKeyRouter,
  ...authRouter,
  ...billingDetailsRouter,
  ...cashRouter,
  ...clientRouter,
  ...companyChangeRouter,
  ...companyRouter,
  ...dashboardRouter,
  ...estimateRouter,
  ...failureReasonRouter,
  ...handoverRouter,
  ...holdRouter,
  ...importRouter,
  ...instructionRouter,
  ...inventoryRouter,
  ...locationRouter,
  ...mediaRouter,
  ...notificationRouter,
  ...planRouter,
  ...proofRouter,
  ...rateRouter,
  ...chargeRouter,
  ...reportRouter,
  ...retentionRouter,
  ...reviewRouter,
  ...routeRouter,
  ...settlementRouter,
  ...shipmentRouter,
  ...userRouter,
  ...warehouseRouter,
  ...webhookRouter,
  ...zoneRouter,
];

export const apiRouter = [
  ...resourceHandlers,
  ...createSystemRouter(resourceHandlers.map(handler => handler.endpoint)),
];
