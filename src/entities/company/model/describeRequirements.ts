import type {Instruction} from '@tramo/domain';
import type {TFunction} from 'i18next';
import {joinDetails} from '@/shared/lib/joinDetails';

export function describeRequirements(
  t: TFunction,
  {requirePhoto, requireSignature}: Instruction,
): string {
  return joinDetails(
    t('records.instruction.receiverName'),
    requirePhoto && t('mediaKind.photo'),
    requireSignature && t('mediaKind.signature'),
  );
}
