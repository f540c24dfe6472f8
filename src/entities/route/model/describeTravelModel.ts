import {getTravelModel, type Company} from '@tramo/domain';
import type {TFunction} from 'i18next';

export function describeTravelModel(t: TFunction, company: Company): string {
  const minutes = Number((getTravelModel(company).stopSeconds / 60).toFixed(1));
  return t(
    company.fittedTravelModel
      ? 'estimate.fittedModel'
      : 'estimate.defaultModel',
    {minutes},
  );
}
