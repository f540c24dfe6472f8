import type {PlanningOptions} from '../planningProblem.ts';

/** More iterations than this find nothing, so a small problem returns before its time limit. */
const MAX_ITERATIONS_PER_STOP = 20_000;

export interface SearchBudget {
  readonly startTimeMs: number;
  readonly timeLimitMs: number;
  readonly iterationLimit: number;
  iterationCount: number;
}

export function createSearchBudget(
  {timeLimitMs = Infinity, iterationLimit = Infinity}: PlanningOptions,
  stopCount: number,
): SearchBudget {
  const lowerLimit = Math.min(timeLimitMs, iterationLimit);
  if (!Number.isFinite(lowerLimit) || lowerLimit < 0) {
    throw new RangeError(
      `Expected a finite limit of 0 or more: timeLimitMs=${timeLimitMs}, iterationLimit=${iterationLimit}`,
    );
  }
  return {
    startTimeMs: Date.now(),
    timeLimitMs,
    iterationLimit: Math.min(
      iterationLimit,
      MAX_ITERATIONS_PER_STOP * stopCount,
    ),
    iterationCount: 0,
  };
}

/** Returns the spent share of `budget`, from 0 to 1. */
export function getProgress(budget: SearchBudget): number {
  const {timeLimitMs, iterationLimit, iterationCount} = budget;
  const elapsedMs = Date.now() - budget.startTimeMs;
  return elapsedMs >= timeLimitMs || iterationCount >= iterationLimit
    ? 1
    : Math.max(elapsedMs / timeLimitMs, iterationCount / iterationLimit);
}
