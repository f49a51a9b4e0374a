import * as fc from 'fast-check';
import { columnGeometry, PLOT_HEIGHT, valueAxis } from '@/components/graph/columnGeometry';
import { byCategory, byItem, byNeed } from '@/domain/breakdown';
import { totalOf } from '@/domain/charges';
import { monthKey, monthOf } from '@/domain/day';
import { compare, exact, percentages, round, sum } from '@/domain/exact';
import { archiveSavings, heaviestMonth, priceRises } from '@/domain/findings';
import { chargesIn } from '@/domain/months';
import { nextRenewals, overviewOf, savingFrom, trialsEndingSoon } from '@/domain/overview';
import { monthReport, timelineOf } from '@/domain/timeline';
import { CATEGORIES, subscriptions } from '../support/arbitraries';
import { LEDGERS } from '../support/ledgers';
import { item, TODAY } from '../support/records';

const overview = (items, incomes = []) => overviewOf({ subscriptions: items, incomes }, TODAY);
const added = (numbers) => numbers.reduce((a, b) => a + b, 0);
const sourceOf = (items) => ({ subscriptions: items, frozen: [], today: TODAY });

/** The average over `months`, in BigInt fractions that share nothing with the app's arithmetic. */
function independentAverage(items, months) {
  let [over, under] = [0n, 1n];
  for (const { amountMinor, cycleType, customUnit, customEvery } of items) {
    const perYear = {
      weekly: 52n,
      monthly: 12n,
      semimonthly: 24n,
      yearly: 1n,
      day: 365n,
      week: 52n,
      month: 12n,
    }[customUnit ?? cycleType];
    const divisor = 12n * BigInt(customEvery ?? 1);
    [over, under] = [over * divisor + BigInt(amountMinor * months) * perYear * under, under * divisor];
  }
  const [whole, twice] = [over / under, (over % under) * 2n];
  return Number(twice > under || (twice === under && whole % 2n === 1n) ? whole + 1n : whole);
}

test('totals are exact before their one rounding', () => {
  fc.assert(
    fc.property(subscriptions, (items) => {
      const { paying, monthly, yearly } = overview(items);
      expect([monthly, yearly]).toEqual([independentAverage(paying, 1), independentAverage(paying, 12)]);
    }),
  );
});

test('every allowed interval at once is still exact', () => {
  const items = Array.from({ length: 365 }, (_, at) =>
    item({ cycleType: 'custom', customUnit: 'day', customEvery: at + 1, amountMinor: 999_999_999 - at }),
  );
  expect(overview(items).yearly).toBe(independentAverage(items, 12));
});

test.each([
  [5, 2, 2],
  [7, 2, 4],
  [-5, 2, -2],
  [-7, 2, -4],
  [-1, 3, 0],
  [2, 3, 1],
])('%i/%i rounds half-even to %i', (over, under, rounded) => {
  expect(round(exact(over, under))).toBe(rounded);
});

test('rows add up to the Dashboard’s total, and their percentages to 100', () => {
  fc.assert(
    fc.property(subscriptions, fc.constantFrom('month', 'year'), (items, period) => {
      const { paying, spending, monthly, yearly } = overview(items);
      fc.pre(paying.length > 0);
      const total = period === 'year' ? yearly : monthly;
      for (const [breakdown, expected] of [
        [byCategory(paying, CATEGORIES, period), total],
        [byItem(paying, period), total],
        [byNeed(paying), monthly],
      ]) {
        expect(compare(sum(breakdown.rows.map((row) => row.monthly)), spending)).toBe(0);
        expect(breakdown.total).toBe(expected);
        expect(added(breakdown.rows.map((row) => row.amount)) + breakdown.rounding).toBe(expected);
        expect(Math.abs(breakdown.rounding)).toBeLessThanOrEqual(breakdown.rows.length / 2 + 0.5);
        expect(added(breakdown.rows.map((row) => row.percent))).toBe(100);
      }
      for (const { rows } of [byCategory(paying, CATEGORIES, period), byItem(paying, period)]) {
        const amounts = rows.map((row) => row.amount);
        expect(amounts).toEqual([...amounts].sort((a, b) => b - a));
      }
    }),
  );
});

test('spare percentage points go to the largest remainders', () => {
  expect(percentages([exact(1), exact(1), exact(1)])).toEqual([34, 33, 33]);
  expect(percentages([exact(104), exact(207), exact(689)])).toEqual([10, 21, 69]);
});

test('each column equals its charges, and is drawn to scale', () => {
  fc.assert(
    fc.property(subscriptions, (items) => {
      const months = timelineOf(sourceOf(items));
      expect(months).toHaveLength(24);
      for (const { month, total, trialEnding, categories } of months) {
        expect(total + trialEnding).toBe(totalOf(chargesIn(sourceOf(items), month)));
        expect(added([...categories.values()])).toBe(total);
        if (month !== monthOf(TODAY)) expect(trialEnding).toBe(0);
      }
      const axis = valueAxis(months, 100);
      const heights = Array(24).fill(0);
      for (const { path } of columnGeometry(months, 12, 50, axis).stacks) {
        for (const [, left, height] of path.matchAll(/M([\d.]+),[-\d.]+v-?([\d.]+)/g))
          heights[Math.floor(left / 50)] += Number(height);
      }
      months.forEach(({ total }, at) =>
        expect(heights[at]).toBeCloseTo(total ? Math.max(PLOT_HEIGHT - axis.yOf(total), 2) : 0, 1),
      );
      expect(String(axis.ticks[1])).toMatch(/^[125]0*$/);
    }),
    { numRuns: 40 },
  );
});

test('a month’s changes by category add up to its change', () => {
  fc.assert(
    fc.property(subscriptions, fc.integer({ min: -12, max: 11 }), (items, by) => {
      const { rows, change, totals } = monthReport(sourceOf(items), CATEGORIES, monthOf(TODAY) + by);
      expect(added(rows.map((row) => row.subject.change))).toBe(change);
      expect(added(rows.map((row) => row.amount))).toBe(totals.total);
    }),
  );
});

test('what if equals really dropping the items', () => {
  fc.assert(
    fc.property(subscriptions, (items) => {
      const incomes = [item({ amountMinor: 250_000, cycleType: 'weekly' })];
      const before = overview(items, incomes);
      const after = overview(
        items.filter((one) => one.essential),
        incomes,
      );
      const saving = savingFrom(
        before.paying.filter((one) => !one.essential),
        before,
      );
      expect([saving.newTotal, saving.newMargin]).toEqual([after.monthly, after.margin]);
    }),
  );
});

test('the Dashboard lists the five soonest items, and trials within seven days', () => {
  const items = ['20', '07', '31', '06', '13', '14', '09'].map((day) =>
    item({ trialEndsOn: `2027-01-${day}` }),
  );
  expect(nextRenewals(items, TODAY, 5).map(({ date }) => date.slice(8))).toEqual([
    '06',
    '07',
    '09',
    '13',
    '14',
  ]);
  expect(trialsEndingSoon(items, TODAY).map(({ date }) => date.slice(8))).toEqual(['06', '07', '09', '13']);
});

describe('findings', () => {
  test('are found in a household', () => {
    const { subscriptions: items, frozen } = LEDGERS.household();
    const { month, cause } = heaviestMonth(
      timelineOf({ subscriptions: items, frozen, today: TODAY }),
      items,
      TODAY,
    );
    expect([monthKey(month), cause.item.name]).toEqual(['2027-04', 'Car insurance']);
    expect(priceRises(items, TODAY).monthly).toBe(4500 + 800 + 250);
    expect(priceRises(items, '2027-06-02').monthly).toBe(800 + 250);
    expect(archiveSavings(items, TODAY)).toMatchObject({ monthly: 4900, avoided: 5 * 4900 });
  });

  test('are absent when they are not true', () => {
    const items = [item({ formerPrices: [{ until: '2026-12-01', amountMinor: 1200 }] })];
    expect(heaviestMonth(timelineOf(sourceOf(items)), items, TODAY)).toBeNull();
    expect(priceRises(items, TODAY)).toBeNull();
    expect(archiveSavings(items, TODAY)).toBeNull();
  });
});
