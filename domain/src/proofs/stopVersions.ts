import {getElement} from '../common/collections.ts';
import {getCoordinates} from '../common/geography.ts';
import type {Stop} from '../routes/route.ts';
import type {NewProof} from './proof.ts';
import {
  checkProofDistance,
  findRuleViolation,
  type ProofRules,
} from './proofRules.ts';
import {createStopSnapshot, type StopSnapshot} from './stopSnapshot.ts';

/** What a stop's `version` identifies. */
interface StopVersion {
  version: string;
  snapshot: StopSnapshot;
  proofRules: ProofRules;
}

/** A version that the server dispatched, or sent to the stop's driver afterwards. */
export interface SentStopVersion extends StopVersion {
  sentAt: string;
}

export function getStopVersion(stop: Stop): StopVersion {
  const {version, proofRules} = stop;
  return {version, proofRules, snapshot: createStopSnapshot(stop)};
}

/**
 * Returns the version of the stop that the proof's driver saw. `sentVersions` are oldest first.
 *
 * A proof that names no version takes the last one sent before its time, unless its evidence fits only another:
 * a response can be lost, a phone's clock can be wrong, and the office can give a new address by phone.
 */
export function getShownVersion(
  proof: NewProof,
  sentVersions: SentStopVersion[],
  currentVersion: StopVersion,
): StopVersion {
  function meetsProofRules({proofRules}: StopVersion): boolean {
    return findRuleViolation(proof, proofRules) === null;
  }

  function isAtPin({proofRules}: StopVersion): boolean {
    const check = checkProofDistance(getCoordinates(proof), proofRules);
    return check.distanceM !== null && !check.exceedsLimit;
  }

  const versions = [...sentVersions, currentVersion];
  const sentCount = sentVersions.filter(
    ({sentAt}) => Date.parse(sentAt) <= Date.parse(proof.at),
  ).length;
  const lastSentIndex = Math.max(0, sentCount - 1);
  const recentVersions = versions.slice(lastSentIndex);
  const olderVersions = versions.slice(0, lastSentIndex).reverse();
  return (
    versions.find(({version}) => version === proof.stopVersion) ??
    recentVersions.filter(meetsProofRules).find(isAtPin) ??
    [...recentVersions, ...olderVersions].find(meetsProofRules) ??
    getElement(versions, lastSentIndex)
  );
}
