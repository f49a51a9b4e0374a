import { arc, pie } from 'd3-shape';

export const RING_THICKNESS = 44;
const GAP = 0.012;
/** Of the whole turn: a slice is never thinner, so that it can be seen beside its gaps. */
const THINNEST = 0.006;

/** A path for each slice, around the origin, clockwise from the top. */
export function ringPaths(lengths: readonly number[], diameter: number): string[] {
  const total = lengths.reduce((a, b) => a + b, 0);
  const slices = pie<number>()
    .sortValues(null)
    .padAngle(GAP)
    .value((length) => Math.max(length / total, THINNEST))([...lengths]);
  const shape = arc().cornerRadius(4);
  return slices.map((slice) =>
    shape({ ...slice, outerRadius: diameter / 2, innerRadius: diameter / 2 - RING_THICKNESS })!,
  );
}
