import {getElement} from '../../common/collections.ts';
import type {AnnealingSchedule} from '../search/annealSolution.ts';
import type {Level} from './coarsenProblem.ts';

/** Each stage derives its costs from the routes of the one before, so a problem with few levels repeats its coarsest. */
const MIN_COARSE_STAGE_COUNT = 3;
const COARSE_END_PROGRESS = 0.35;
const START_TEMPERATURE = 2.5;
/** The stage after a coarse one starts at that one's final temperature times this factor. */
const REHEATING_FACTOR = 2.5;
const LOW_PENALTY = 1.5;

const MAIN_SCHEDULE: AnnealingSchedule = {
  temperature: [0.45, 0.03],
  unassignedPenalty: [LOW_PENALTY, 100],
  endProgress: 0.95,
};

/** Here one more stop outweighs any detour. */
const FINAL_SCHEDULE: AnnealingSchedule = {
  temperature: [0.03, 0.01],
  unassignedPenalty: [1e7, 1e7],
  endProgress: 1,
};

interface Stage extends AnnealingSchedule {
  level: Level;
}

/** Returns the annealing runs for `levels`, with their ends as shares of the whole search. */
export function listStages(levels: Level[]): Stage[] {
  const coarseLevels = levels.slice(0, -1);
  while (coarseLevels.length < MIN_COARSE_STAGE_COUNT) {
    coarseLevels.unshift(getElement(levels, 0));
  }
  const coolingFactor =
    (MAIN_SCHEDULE.temperature[0] / START_TEMPERATURE) **
    (1 / coarseLevels.length);
  const coarseStages = coarseLevels.map((level, index): Stage => {
    const temperature = START_TEMPERATURE * coolingFactor ** index;
    return {
      level,
      temperature: [
        temperature,
        (temperature * coolingFactor) / REHEATING_FACTOR,
      ],
      unassignedPenalty: [LOW_PENALTY, LOW_PENALTY],
      endProgress: (COARSE_END_PROGRESS * (index + 1)) / coarseLevels.length,
    };
  });

  const level = getElement(levels, levels.length - 1);
  return [
    ...coarseStages,
    {level, ...MAIN_SCHEDULE},
    {level, ...FINAL_SCHEDULE},
  ];
}
