import {isRateEffective, type Rate} from '@tramo/domain';

export function getRateStatus(
  rate: Rate,
  today: string,
): 'current' | 'upcoming' | 'ended' {
  if (isRateEffective(rate, today)) {
    return 'current';
  }
  return rate.effectiveFrom && rate.effectiveFrom > today
    ? 'upcoming'
    : 'ended';
}
