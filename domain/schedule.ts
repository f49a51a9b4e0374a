import type { Cycle, Day, Schedule } from '@/interfaces/records';
import { dayIn, dayOfMonth, daysOf, laterOf, monthOf, ordinalOf } from './day';

export const anchorOf = (schedule: Schedule): Day =>
  schedule.anchorDate ?? schedule.trialEndsOn ?? schedule.startDate;

/** Equal for two cycles exactly when they are the same. */
export const cycleKey = (cycle: Cycle): string =>
  [cycle.cycleType, cycle.customEvery, cycle.customUnit, cycle.semiDays].join();

function everyNDays(anchor: Day, step: number, from: Day, to: Day, limit: number): Day[] {
  const found: Day[] = [];
  let month = monthOf(from);
  let days = daysOf(month);
  let index = dayOfMonth(from) - 1 + ((step - ((ordinalOf(from) - ordinalOf(anchor)) % step)) % step);
  for (; found.length < limit; index += step) {
    while (index >= days.length) {
      index -= days.length;
      days = daysOf(++month);
    }
    const day = days[index]!;
    if (day > to) break;
    found.push(day);
  }
  return found;
}

function everyNMonths(anchor: Day, step: number, onDays: number[], from: Day, to: Day, limit: number): Day[] {
  const found: Day[] = [];
  const firstMonth = monthOf(from);
  for (let month = firstMonth + ((step - ((firstMonth - monthOf(anchor)) % step)) % step); ; month += step) {
    for (let index = 0; index < onDays.length; index++) {
      const day = dayIn(month, onDays[index]!);
      if (day > to || found.length >= limit) return found;
      if (day >= from) found.push(day);
    }
  }
}

/**
 * The days from `from` to `to` on which a schedule charges, at most `limit` of them.
 * Each is worked out from the anchor, so the cost does not grow with the item's age.
 */
export function chargeDays(schedule: Schedule, from: Day, to: Day, limit = Infinity): Day[] {
  const anchor = anchorOf(schedule);
  const first = laterOf(from, anchor);
  if (first > to) return [];

  if (schedule.semiDays) {
    const days = everyNMonths(anchor, 1, schedule.semiDays, first, to, limit);
    const startsWithTrialEnd = first === schedule.trialEndsOn && days[0] !== first;
    return startsWithTrialEnd ? [first, ...days].slice(0, limit) : days;
  }
  const every = schedule.customEvery ?? 1;
  if (schedule.customUnit === 'day') return everyNDays(anchor, every, first, to, limit);
  if (schedule.cycleType === 'weekly' || schedule.customUnit === 'week') {
    return everyNDays(anchor, every * 7, first, to, limit);
  }
  return everyNMonths(
    anchor,
    schedule.cycleType === 'yearly' ? 12 : every,
    [dayOfMonth(anchor)],
    first,
    to,
    limit,
  );
}
