import type {Box} from '@tramo/domain';
import type {CompanyScope} from '../../platform/context.ts';
import {getBoxes, updateBoxes} from './boxQueries.ts';

export async function setLabelsPrinted(
  scope: CompanyScope,
  boxIds: string[],
  labelPrinted: boolean,
): Promise<Box[]> {
  const boxes = await getBoxes(scope, boxIds);
  const updatedBoxes = boxes.map(box => ({...box, labelPrinted}));
  await updateBoxes(scope, updatedBoxes);
  return updatedBoxes;
}
