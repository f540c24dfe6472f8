const modules = import.meta.glob('./*Operations.ts', {eager: true});

/** An operation's `endpoints` are the commands that it covers: repeated in a new company, it must succeed with each. */
export const OPERATIONS = Object.values(modules).flatMap(
  ({operations}) => operations,
);

/** Runs one of `operations`, chosen by `weight`, in any order and on any record. Returns its name. */
export async function runRandomOperation(scenario, operations = OPERATIONS) {
  const {runOperation} = scenario.pickElement(
    operations.flatMap(operation => Array(operation.weight).fill(operation)),
  );
  await runOperation(scenario);
  return runOperation.name;
}
