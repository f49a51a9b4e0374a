import type { Day, DayRange, FrozenCharge, Minor, Subscription } from '@/interfaces/records';
import { ALL_TIME, laterOf, shiftDay } from './day';
import { chargeDays } from './schedule';

export const isActive = (item: Subscription): boolean => item.status === 'active';

export const isInTrial = (item: Subscription, today: Day): boolean =>
  isActive(item) && item.trialEndsOn !== null && today <= item.trialEndsOn;

/** Whether the item counts in the averages, the margin and the breakdown. */
export const isPaying = (item: Subscription, today: Day): boolean =>
  isActive(item) && !isInTrial(item, today);

export const firstUnfrozenDay = (item: Subscription): Day =>
  item.frozenThrough ? shiftDay(item.frozenThrough, 1) : ALL_TIME.from;

/** The charges that follow from an active item's current terms: those after its last freeze. */
export function liveChargeDays(item: Subscription, { from, to }: DayRange, limit?: number): Day[] {
  return isActive(item) ? chargeDays(item, laterOf(from, firstUnfrozenDay(item)), to, limit) : [];
}

/** The next charges; one due today is still to come. */
export const nextCharges = (item: Subscription, today: Day, count: number): Day[] =>
  liveChargeDays(item, { from: today, to: ALL_TIME.to }, count);

export const chargesOn = (id: string, days: Day[], amountMinor: Minor): FrozenCharge[] =>
  days.map((date) => ({ subscriptionId: id, date, amountMinor }));

/** An item's history, oldest first: its frozen rows, then the past charges since the last freeze. */
export function historyOf(item: Subscription, frozen: readonly FrozenCharge[], today: Day): FrozenCharge[] {
  const days = liveChargeDays(item, { from: ALL_TIME.from, to: shiftDay(today, -1) });
  return [...frozen, ...chargesOn(item.id, days, item.amountMinor)];
}

export const totalOf = (charges: readonly { amountMinor: Minor }[]): Minor =>
  charges.reduce((total, charge) => total + charge.amountMinor, 0);
