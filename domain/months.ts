import type { Day, FrozenCharge, Minor, Month, Subscription } from '@/interfaces/records';
import { categoryKey } from './categories';
import { isInTrial, liveChargeDays } from './charges';
import { dayIn, monthOf, monthsRange } from './day';
import { compareText } from './text';

/** Where real charges come from. `frozen` must cover the months asked about. */
export interface ChargeSource {
  subscriptions: readonly Subscription[];
  frozen: readonly FrozenCharge[];
  today: Day;
}

export interface Charge {
  item: Subscription;
  date: Day;
  amountMinor: Minor;
  /** This month's charge of an item still in trial: shown beside the month's total, not in it. */
  trialEnding: boolean;
}

export interface MonthTotals {
  month: Month;
  total: Minor;
  trialEnding: Minor;
  /** The parts of `total`, by category key. */
  categories: Map<string, Minor>;
}

type Visitor = (item: Subscription, date: Day, amount: Minor, trialEnding: boolean) => void;

function visitCharges(
  { subscriptions, frozen, today }: ChargeSource,
  first: Month,
  last: Month,
  visit: Visitor,
): void {
  const range = monthsRange(first, last);
  const monthEnd = dayIn(monthOf(today), 31);
  const byId = new Map<string, Subscription>();
  for (const item of subscriptions) {
    byId.set(item.id, item);
    const inTrial = isInTrial(item, today);
    for (const date of liveChargeDays(item, range))
      visit(item, date, item.amountMinor, inTrial && date <= monthEnd);
  }
  for (const { subscriptionId, date, amountMinor } of frozen) {
    const item = date >= range.from && date <= range.to && byId.get(subscriptionId);
    if (item) visit(item, date, amountMinor, false);
  }
}

/** The charged totals of each month from `first` to `last`, for the Calendar and the timeline alike. */
export function monthTotals(source: ChargeSource, first: Month, last: Month): MonthTotals[] {
  const months = Array.from({ length: last - first + 1 }, (_, index): MonthTotals => ({
    month: first + index,
    total: 0,
    trialEnding: 0,
    categories: new Map(),
  }));
  visitCharges(source, first, last, (item, date, amount, trialEnding) => {
    const totals = months[monthOf(date) - first]!;
    if (trialEnding) {
      totals.trialEnding += amount;
    } else {
      const key = categoryKey(item);
      totals.total += amount;
      totals.categories.set(key, (totals.categories.get(key) ?? 0) + amount);
    }
  });
  return months;
}

/** A month's charges by day, in no order within the day. */
export function chargesByDay(source: ChargeSource, month: Month): Map<Day, Charge[]> {
  const days = new Map<Day, Charge[]>();
  visitCharges(source, month, month, (item, date, amountMinor, trialEnding) => {
    const charge = { item, date, amountMinor, trialEnding };
    if (!days.get(date)?.push(charge)) days.set(date, [charge]);
  });
  return days;
}

export const inDateOrder = (charges: readonly Charge[]): Charge[] =>
  [...charges].sort((a, b) => compareText(a.date, b.date) || b.amountMinor - a.amountMinor);

export const chargesIn = (source: ChargeSource, month: Month): Charge[] =>
  inDateOrder([...chargesByDay(source, month).values()].flat());

/** Narrows a source to one category, if a key is given. */
export const inCategory = (source: ChargeSource, key: string | undefined): ChargeSource =>
  key
    ? { ...source, subscriptions: source.subscriptions.filter((item) => categoryKey(item) === key) }
    : source;
