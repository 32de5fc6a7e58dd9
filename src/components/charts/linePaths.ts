type Position = { x: number; y: number };

/** Returns SVG path data for a line and the area under it. A `null` position is a gap in both. */
export function buildLinePaths(
  positions: (Position | null)[],
  baselineY: number,
): { line: string; area: string } {
  const runs: Position[][] = [];
  positions.forEach((position, index) => {
    if (!position) return;
    if (!positions[index - 1]) runs.push([]);
    runs.at(-1)?.push(position);
  });

  let line = '';
  let area = '';
  for (const run of runs) {
    const segments = run.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L');
    // The zero-length segment draws a run of one position as a dot.
    line += `M${segments}h0`;
    area += `M${segments}V${baselineY}H${run[0]?.x.toFixed(1)}z`;
  }
  return { line, area };
}
