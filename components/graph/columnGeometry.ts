import { scaleLinear } from 'd3-scale';
import type { MonthTotals } from '@/domain/months';
import { stackOrder } from '@/domain/timeline';
import type { Minor } from '@/interfaces/records';

export const PLOT_HEIGHT = 190;
const COLUMN_WIDTH = 28;
const TICKS = 4;
/** A segment is never drawn thinner. It is paid for by the thick ones, so the column's height stays true. */
const THINNEST = 2;

export interface ColumnGeometry {
  ticks: { value: Minor; y: number }[];
  /** One path for each category, across all months. */
  stacks: { key: string; path: string }[];
  /** The lines between segments, which keep neighbours of one colour apart. */
  seams: string;
  /** The whole columns from the current month on. */
  forecast: string;
  trials: string;
  incomeY: number;
}

interface Input {
  months: readonly MonthTotals[];
  current: number;
  slotWidth: number;
  income: Minor;
  minorPerUnit: number;
}

function segmentHeights(amounts: number[], columnHeight: number): number[] {
  const total = amounts.reduce((a, b) => a + b, 0);
  const raised = amounts.map((amount) =>
    Math.max((amount / total) * columnHeight, Math.min(THINNEST, columnHeight / amounts.length)),
  );
  const shrink = columnHeight / raised.reduce((a, b) => a + b, 0);
  return raised.map((height) => height * shrink);
}

export function columnGeometry({ months, current, slotWidth, income, minorPerUnit }: Input): ColumnGeometry {
  const tallest = Math.max(
    income,
    minorPerUnit,
    ...months.map(({ total, trialEnding }) => total + trialEnding),
  );
  const scale = scaleLinear([0, tallest], [PLOT_HEIGHT, 0]).nice(TICKS);
  const heightOf = (amount: Minor): number =>
    amount > 0 ? Math.max(PLOT_HEIGHT - scale(amount), THINNEST) : 0;
  const order = stackOrder(months);
  const paths = new Map(order.map((key) => [key, '']));
  const drawn = { seams: '', forecast: '', trials: '' };

  months.forEach(({ total, trialEnding, categories }, index) => {
    const left = index * slotWidth + (slotWidth - COLUMN_WIDTH) / 2;
    const box = (bottom: number, height: number): string =>
      `M${left},${bottom.toFixed(2)}v${-height.toFixed(2)}h${COLUMN_WIDTH}v${height.toFixed(2)}z`;
    const keys = order.filter((key) => categories.has(key));
    let bottom = PLOT_HEIGHT;
    segmentHeights(
      keys.map((key) => categories.get(key)!),
      heightOf(total),
    ).forEach((height, at) => {
      paths.set(keys[at]!, paths.get(keys[at]!) + box(bottom, height));
      if (at > 0 && height > THINNEST) drawn.seams += `M${left},${bottom.toFixed(2)}h${COLUMN_WIDTH}`;
      bottom -= height;
    });
    if (index >= current && total > 0) drawn.forecast += box(PLOT_HEIGHT, heightOf(total));
    if (trialEnding > 0) drawn.trials += box(bottom, heightOf(trialEnding));
  });

  return {
    ...drawn,
    ticks: scale
      .ticks(TICKS)
      .filter(Number.isInteger)
      .map((value) => ({ value, y: scale(value) })),
    stacks: [...paths].map(([key, path]) => ({ key, path })),
    incomeY: scale(income),
  };
}
