import { localInstant } from '@/domain/day';
import { subscriptionDraft } from '@/domain/drafts';
import { createSubscription } from '@/domain/lifecycle';

export const TODAY = '2027-01-06';
export const PASSPHRASE = 'correct horse battery';

export const noon = (day) => localInstant(day, '12:00');

export const input = (fields) => ({
  name: 'Item',
  amountMinor: 1000,
  cycleType: 'monthly',
  customEvery: null,
  customUnit: null,
  semiDays: null,
  startDate: TODAY,
  categoryId: null,
  essential: false,
  trialEndsOn: null,
  notes: '',
  reminders: [1],
  ...fields,
});

let made = 0;
export const item = (fields, savedAt = noon(TODAY)) => ({
  ...createSubscription(`item-${++made}`, input(), savedAt),
  ...fields,
});

export const draft = (fields) => ({
  ...subscriptionDraft(undefined, 'USD', TODAY),
  name: 'Item',
  amount: '10.00',
  ...fields,
});

/** A seeded source of whole numbers below `limit`. */
export function seeded(seed) {
  let state = seed;
  return (limit) => Math.floor(((state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32) * limit);
}
