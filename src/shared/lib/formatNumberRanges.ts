/** Returns the distinct numbers in ascending order, with each run of three or more as a range: "2, 4–9, 12". */
export function formatNumberRanges(numbers: number[]): string {
  const runs: number[][] = [];
  for (const number of [...new Set(numbers)].sort(
    (first, second) => first - second,
  )) {
    const run = runs.at(-1);
    if (run?.at(-1) === number - 1) {
      run.push(number);
    } else {
      runs.push([number]);
    }
  }
  return runs
    .map(run => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run.join(', ')))
    .join(', ');
}
