import {isRateEffective, type Rate} from '@tramo/domain';

export const RATE_STATUSES = ['current', 'upcoming', 'ended'] as const;

export function getRateStatus(
  rate: Rate,
  today: string,
): (typeof RATE_STATUSES)[number] {
  if (isRateEffective(rate, today)) {
    return 'current';
  }
  return rate.effectiveFrom && rate.effectiveFrom > today
    ? 'upcoming'
    : 'ended';
}
