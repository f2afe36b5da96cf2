/**
 * The runs of a paragraph cover its text exactly. An empty paragraph has one run of length 0.
 * @typedef {{length: number, styleId: string | null, format: object}} Run
 */

function hasSameFormatting(first, second) {
  return (
    first.styleId === second.styleId &&
    (first.format === second.format ||
      JSON.stringify(first.format) === JSON.stringify(second.format))
  );
}

/** Joins equal neighbors and drops empty runs. If all are empty, the first remains. */
export function mergeRuns(runs) {
  const mergedRuns = [];
  runs
    .filter(({length}) => length > 0)
    .forEach((run) => {
      const previous = mergedRuns[mergedRuns.length - 1];
      if (previous && hasSameFormatting(previous, run))
        previous.length += run.length;
      else mergedRuns.push({...run});
    });
  return mergedRuns.length > 0 ? mergedRuns : [runs[0]];
}

/** Returns the parts of `runs` between two text offsets. */
export function sliceRuns(runs, start, end = Infinity) {
  const slicedRuns = [];
  let runStart = 0;
  runs.forEach((run) => {
    const length =
      Math.min(end, runStart + run.length) - Math.max(start, runStart);
    if (length > 0) slicedRuns.push({...run, length});
    runStart += run.length;
  });
  return slicedRuns;
}

/** Returns the run of the character at `offset`, or the nearest run. */
export function getRunAt({runs}, offset) {
  let runEnd = 0;
  return (
    runs.find((run) => {
      runEnd += run.length;
      return offset < runEnd;
    }) ?? runs[runs.length - 1]
  );
}

/** Returns the runs of a paragraph, each with its `text`. */
export function getSpans({text, runs}) {
  let runEnd = 0;
  return runs.map((run) => {
    runEnd += run.length;
    return {...run, text: text.slice(runEnd - run.length, runEnd)};
  });
}
