const modules = import.meta.glob('./*Operations.ts', {eager: true});

/** Each operation occurs `weight` times. */
const WEIGHTED_OPERATIONS = Object.values(modules)
  .flatMap(({operations}) => operations)
  .flatMap(({runOperation, weight}) => Array(weight).fill(runOperation));

/** Runs one command of a working day, in any order and on any record. */
export function runRandomOperation(scenario) {
  const runOperation = scenario.pickElement(WEIGHTED_OPERATIONS);
  return runOperation(scenario);
}
