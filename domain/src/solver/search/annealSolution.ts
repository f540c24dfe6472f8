import {
  getSolutionCost,
  listVisitRoutes,
  type Solution,
} from '../model/solution.ts';
import type {VisitRoutes} from '../model/visit.ts';
import {isFleetOverloaded} from './isFleetOverloaded.ts';
import {reinsertNodes} from './reinsertNodes.ts';
import {removeStrings} from './removeStrings.ts';
import {sampleUnassignedNodes} from './sampleUnassignedNodes.ts';
import {getProgress, type SearchBudget} from './searchBudget.ts';
import type {SearchState} from './searchState.ts';
import {undoIteration} from './undoLog.ts';

/** Copying the best routes takes time in proportion to the visits, so a batch between two copies does too. */
const BATCH_ITERATIONS_PER_VISIT = 0.05;
/** With spare capacity, a detour for one stop displaces no other, so the penalty is high from the start. */
const SPARE_CAPACITY_PENALTY = 50;

type Range = readonly [start: number, end: number];

export interface AnnealingSchedule {
  /** In mean legs. */
  temperature: Range;
  /** The cost of an unassigned stop, as a multiple of the mean work for a stop. */
  unassignedPenalty: Range;
  /** The progress of the budget at which the annealing ends. */
  endProgress: number;
}

function interpolateGeometrically(
  [start, end]: Range,
  fraction: number,
): number {
  return start * (end / start) ** fraction;
}

/** Removes some visits and reinserts them. Keeps a worse result with a probability that `temperature` raises. */
function runIteration(
  state: SearchState,
  temperature: number,
  unassignedPenalty: number,
): void {
  const {solution, random} = state;
  const costLimit =
    getSolutionCost(solution) +
    unassignedPenalty * solution.unassignedStopCount -
    temperature * Math.log(1 - random());

  const center = solution.nodes[Math.floor(random() * solution.nodes.length)]!;
  const candidates = sampleUnassignedNodes(state, center);
  const removals = removeStrings(state, center);
  for (const {node} of removals) {
    candidates.push(node);
  }
  reinsertNodes(state, candidates);

  const cost =
    getSolutionCost(solution) +
    unassignedPenalty * solution.unassignedStopCount;
  if (cost > costLimit) {
    undoIteration(solution, removals, candidates);
  }
}

interface Snapshot {
  routes: VisitRoutes;
  unassignedStopCount: number;
  cost: number;
}

function takeSnapshot(solution: Solution): Snapshot {
  return {
    routes: listVisitRoutes(solution),
    unassignedStopCount: solution.unassignedStopCount,
    cost: getSolutionCost(solution),
  };
}

function isImprovement(solution: Solution, best: Snapshot): boolean {
  return solution.unassignedStopCount === best.unassignedStopCount
    ? getSolutionCost(solution) < best.cost
    : solution.unassignedStopCount < best.unassignedStopCount;
}

/** Simulated annealing. Returns the routes with the fewest unassigned stops, and then the least cost, that it saw. */
export function annealSolution(
  state: SearchState,
  schedule: AnnealingSchedule,
  budget: SearchBudget,
): VisitRoutes {
  const {solution} = state;
  const batchSize = Math.ceil(
    BATCH_ITERATIONS_PER_VISIT * solution.nodes.length,
  );
  const minPenalty = isFleetOverloaded(solution) ? 0 : SPARE_CAPACITY_PENALTY;
  const startProgress = getProgress(budget);
  let best = takeSnapshot(solution);

  for (
    let progress = startProgress;
    progress < Math.min(1, schedule.endProgress);
    progress = getProgress(budget)
  ) {
    const fraction =
      (progress - startProgress) / (schedule.endProgress - startProgress);
    const temperature =
      state.meanLegSeconds *
      interpolateGeometrically(schedule.temperature, fraction);
    // A high penalty accepts any detour that fits one more stop, so it rises late, once the routes are short.
    const unassignedPenalty =
      state.meanWorkSecondsPerStop *
      Math.max(
        minPenalty,
        interpolateGeometrically(schedule.unassignedPenalty, fraction ** 3),
      );

    for (let count = 0; count < batchSize; count++) {
      runIteration(state, temperature, unassignedPenalty);
    }
    budget.iterationCount += batchSize;
    if (isImprovement(solution, best)) {
      best = takeSnapshot(solution);
    }
  }
  return best.routes;
}
