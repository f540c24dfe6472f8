import {measureDistanceM} from '@tramo/domain';
import type {PositionFix} from '@/shared/device/location';

export interface RecentFix {
  fix: PositionFix;
  expiresAt: number;
}

/**
 * Returns the most accurate of `recentFixes`, which are newest first. A fix outside the newest one's
 * radius of error does not count, because the phone has moved since.
 */
export function selectBestFix(recentFixes: RecentFix[]): RecentFix | undefined {
  const newestFix = recentFixes[0]?.fix;
  if (!newestFix) {
    return undefined;
  }
  return recentFixes
    .filter(({fix}) => measureDistanceM(fix, newestFix) <= newestFix.accuracyM)
    .sort((first, second) => first.fix.accuracyM - second.fix.accuracyM)[0];
}
