import {fitTravelModel, type Company} from '@tramo/domain';
import {updateFittedTravelModel} from '../../accounts/companies/companyQueries.ts';
import type {RequestContext} from '../../platform/context.ts';
import {listRecentProofPositions} from './estimateQueries.ts';

/** Fits the company's travel model to its recent proofs, and returns the company with it. */
export async function refitTravelModel(
  context: RequestContext,
): Promise<Company> {
  const fittedTravelModel = fitTravelModel(
    await listRecentProofPositions(context),
  );
  await updateFittedTravelModel(context, fittedTravelModel);
  return {...context.company, fittedTravelModel};
}
