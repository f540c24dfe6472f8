import type {Instruction} from '@tramo/domain';
import type {TFunction} from 'i18next';
import {joinDetails} from '@/shared/lib/joinDetails';

export function describeRequirements(
  t: TFunction,
  {requirePhoto, requireSignature, requireScan}: Instruction,
): string {
  return joinDetails(
    t('records.instruction.receiverName'),
    requirePhoto && t('mediaKind.photo'),
    requireSignature && t('mediaKind.signature'),
    requireScan && t('records.instruction.scan'),
  );
}
