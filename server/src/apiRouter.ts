import {authRouter} from './auth/authRouter.ts';
import {clientRouter} from './clients/clientRouter.ts';
import {companyRouter} from './companies/companyRouter.ts';
import {dashboardRouter} from './dashboard/dashboardRouter.ts';
import {failureReasonRouter} from './failure-reasons/failureReasonRouter.ts';
import type {EndpointHandler} from './http/endpointHandler.ts';
import {importRouter} from './imports/importRouter.ts';
import {instructionRouter} from './instructions/instructionRouter.ts';
import {locationRouter} from './locations/locationRouter.ts';
import {mediaRouter} from './media/mediaRouter.ts';
import {proofRouter} from './proofs/proofRouter.ts';
import {rateRouter} from './rates/rateRouter.ts';
import {reviewRouter} from './review/reviewRouter.ts';
import {routeRouter} from './routes/routeRouter.ts';
import {settlementRouter} from './settlements/settlementRouter.ts';
import {shipmentRouter} from './shipments/shipmentRouter.ts';
import {createSystemRouter} from './system/systemRouter.ts';
import {userRouter} from './users/userRouter.ts';
import {warehouseRouter} from './warehouse/warehouseRouter.ts';
import {zoneRouter} from './zones/zoneRouter.ts';

const resourceHandlers: EndpointHandler[] = [
  ...authRouter,
  ...clientRouter,
  ...companyRouter,
  ...dashboardRouter,
  ...failureReasonRouter,
  ...importRouter,
  ...instructionRouter,
  ...locationRouter,
  ...mediaRouter,
  ...proofRouter,
  ...rateRouter,
  ...reviewRouter,
  ...routeRouter,
  ...settlementRouter,
  ...shipmentRouter,
  ...userRouter,
  ...warehouseRouter,
  ...zoneRouter,
];

export const apiRouter = [
  ...resourceHandlers,
  ...createSystemRouter(resourceHandlers.map(handler => handler.endpoint)),
];
