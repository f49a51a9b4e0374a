import type { Day, DayRange, FrozenCharge, Subscription, SubscriptionInput } from '@/interfaces/records';
import { chargesOn, firstUnfrozenDay, isActive, liveChargeDays } from './charges';
import { ALL_TIME, laterOf, localDay, shiftDay } from './day';
import { anchorOf, chargeDays, cycleKey } from './schedule';

/** An item's next state, and what that does to its frozen charges. */
export interface Revision {
  item: Subscription;
  /** Stored charges from this day on go, before `charges` are added. */
  discardFrom: Day | null;
  charges: FrozenCharge[];
}

export interface EditChoices {
  /** The current terms were a typing mistake: rewrite the charges made under them. */
  correctPast: boolean;
  /** Where a new cycle starts. */
  nextChargeDate: Day | null;
}

export function createSubscription(id: string, input: SubscriptionInput, now: Date): Subscription {
  const stamp = now.toISOString();
  const noPast = { anchorDate: null, frozenThrough: null, termsSince: null, gaps: [], formerPrices: [] };
  return { ...input, ...noPast, id, status: 'active', archivedAt: null, createdAt: stamp, updatedAt: stamp };
}

function freeze(item: Subscription, through: Day, now: Date): Revision {
  const days = liveChargeDays(item, { from: ALL_TIME.from, to: through });
  const frozenThrough = isActive(item) ? laterOf(item.frozenThrough ?? through, through) : item.frozenThrough;
  return {
    item: { ...item, frozenThrough, updatedAt: now.toISOString() },
    discardFrom: null,
    charges: chargesOn(item.id, days, item.amountMinor),
  };
}

const freezePast = (item: Subscription, now: Date): Revision =>
  freeze(item, shiftDay(localDay(now), -1), now);

/** The frozen days on which the current terms charge, leaving out the stretches spent archived. */
function frozenDaysUnderTerms(item: Subscription): Day[] {
  if (!item.frozenThrough) return [];
  const inGap = (day: Day): boolean => item.gaps.some((gap: DayRange) => gap.from <= day && day <= gap.to);
  return chargeDays(item, item.termsSince ?? ALL_TIME.from, item.frozenThrough).filter((day) => !inGap(day));
}

/** How many past charges "Correct past charges too" would rewrite. */
export const correctableCharges = (item: Subscription, now: Date): number =>
  frozenDaysUnderTerms(freezePast(item, now).item).length;

export const hasPastCharges = (item: Subscription, now: Date): boolean =>
  item.termsSince !== null || correctableCharges(item, now) > 0;

// A semi-monthly trial charges on its last day, so a trial matters even where it leaves the anchor alone.
const termsKey = (terms: SubscriptionInput): string =>
  [
    terms.amountMinor,
    cycleKey(terms),
    terms.trialEndsOn ? 'trial' : 'start',
    terms.trialEndsOn ?? terms.startDate,
  ].join();

/** Whether an edit changes what is charged, or when. */
export const changesTerms = (before: Subscription, input: SubscriptionInput): boolean =>
  termsKey(before) !== termsKey(input);

export function editSubscription(
  before: Subscription,
  input: SubscriptionInput,
  choices: EditChoices,
  now: Date,
): Revision {
  const frozen = freezePast(before, now);
  const newCycle = cycleKey(input) !== cycleKey(before);
  const newDates = anchorOf(input) !== anchorOf({ ...before, anchorDate: null });
  const item: Subscription = { ...frozen.item, ...input, anchorDate: newDates ? null : before.anchorDate };
  if (!changesTerms(before, input)) return { ...frozen, item };
  if (newCycle) item.formerPrices = [];

  if (choices.correctPast || !hasPastCharges(before, now)) {
    const charges = chargesOn(item.id, frozenDaysUnderTerms(item), item.amountMinor);
    return { item, discardFrom: item.termsSince ?? ALL_TIME.from, charges };
  }

  item.termsSince = firstUnfrozenDay(item);
  if (newCycle) item.anchorDate = choices.nextChargeDate;
  else if (input.amountMinor !== before.amountMinor && correctableCharges(before, now) > 0) {
    item.formerPrices = [...item.formerPrices, { until: localDay(now), amountMinor: before.amountMinor }];
  }
  return { ...frozen, item };
}

export function archiveSubscription(before: Subscription, paidToday: boolean, now: Date): Revision {
  const frozen = paidToday ? freeze(before, localDay(now), now) : freezePast(before, now);
  return {
    ...frozen,
    item: { ...frozen.item, status: 'archived', archivedAt: before.archivedAt ?? now.toISOString() },
  };
}

/** The archived stretch stays empty, and the anchor stays where it was. */
export function restoreSubscription(before: Subscription, now: Date): Revision {
  const item: Subscription = { ...before, status: 'active', archivedAt: null, updatedAt: now.toISOString() };
  const gap = { from: firstUnfrozenDay(before), to: shiftDay(localDay(now), -1) };
  if (!isActive(before) && gap.from <= gap.to) {
    item.gaps = [...before.gaps, gap];
    item.frozenThrough = gap.to;
  }
  return { item, discardFrom: null, charges: [] };
}
