import type {SettlementView} from '@tramo/domain';
import type {SettlementSource} from '@/shared/navigation/settlementParams';

export function getSettlementSource({
  id,
  state,
  partyType,
  partyId,
  periodFrom,
  periodTo,
}: SettlementView): SettlementSource {
  return id && state === 'closed'
    ? {settlementId: id}
    : {partyType, partyId, periodFrom, periodTo};
}
