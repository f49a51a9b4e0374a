import { Decimal } from 'decimal.js';
import type { Minor } from '@/interfaces/records';

// The common denominator of every allowed interval has under 160 digits, so no product here is ever rounded.
const Whole = Decimal.clone({ precision: 1000 });

/** An exact number of minor units: whole numbers over and under the line, divided only for display. */
export interface Exact {
  readonly over: Decimal;
  readonly under: Decimal;
}

export const exact = (over: number, under = 1): Exact => ({ over: new Whole(over), under: new Whole(under) });
const ZERO = exact(0);

export const times = (value: Exact, factor: number): Exact => ({
  over: value.over.times(factor),
  under: value.under,
});

function commonDenominator(values: Exact[]): Decimal {
  return values.reduce((common, { under }) => {
    let [a, b] = [common, under];
    while (!b.isZero()) [a, b] = [b, a.mod(b)];
    return common.times(under.divToInt(a));
  }, ZERO.under);
}

function overOneDenominator(values: Exact[]): { overs: Decimal[]; total: Exact } {
  const under = commonDenominator(values);
  const overs = values.map((value) => value.over.times(under.divToInt(value.under)));
  return { overs, total: { over: overs.reduce((a, b) => a.plus(b), ZERO.over), under } };
}

export const sum = (values: Exact[]): Exact => overOneDenominator(values).total;
export const minus = (a: Exact, b: Exact): Exact => sum([a, times(b, -1)]);
export const compare = (a: Exact, b: Exact): number =>
  a.over.times(b.under).comparedTo(b.over.times(a.under));

/** The one rounding: half-even, to a whole minor unit. */
export function round({ over, under }: Exact): Minor {
  // Adding 0 turns -0 into 0.
  return over.toNearest(under, Decimal.ROUND_HALF_EVEN).divToInt(under).toNumber() + 0;
}

/** `part` as a whole percentage of `whole`, which must be above zero. */
export const percentOf = (part: Exact, whole: Exact): number =>
  round({ over: part.over.times(whole.under).times(100), under: part.under.times(whole.over) });

/** Whole percentages that add up to 100, by largest remainder. All zero if the values are. */
export function percentages(values: Exact[]): number[] {
  const { overs, total } = overOneDenominator(values);
  if (total.over.isZero()) return values.map(() => 0);
  const parts = overs.map((over) => ({
    percent: over.times(100).divToInt(total.over).toNumber(),
    remainder: over.times(100).mod(total.over),
  }));
  const missing = parts.reduce((left, part) => left - part.percent, 100);
  for (const part of [...parts].sort((a, b) => b.remainder.comparedTo(a.remainder)).slice(0, missing))
    part.percent++;
  return parts.map((part) => part.percent);
}

/** For the length of a drawn mark only; never shown as money. */
export const approximate = (value: Exact): number => value.over.toNumber() / value.under.toNumber();
