export const BAR_COUNT = 28;
export const TALLEST_BAR = 9;

/** Sums up a recording's levels in a fixed number of bars, the loudest at full height. */
export function waveformOf(levels: number[]): number[] {
  const loudest = Math.max(...levels, Number.EPSILON);
  const levelsPerBar = levels.length / BAR_COUNT;
  return Array.from({ length: BAR_COUNT }, (_, bar) => {
    const from = Math.floor(bar * levelsPerBar);
    const to = Math.max(from + 1, Math.floor((bar + 1) * levelsPerBar));
    const mean = levels.slice(from, to).reduce((sum, level) => sum + level, 0) / (to - from);
    return Math.round((mean / loudest) * TALLEST_BAR);
  });
}

/** The last moments of a recording that is still going, newest on the right. */
export function latestBarsOf(levels: number[]): number[] {
  return Array.from({ length: BAR_COUNT }, (_, bar) => {
    const level = levels[levels.length - BAR_COUNT + bar] ?? 0;
    return Math.round(level * TALLEST_BAR);
  });
}
