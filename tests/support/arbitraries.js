import * as fc from 'fast-check';
import { shiftDay } from '@/domain/day';
import { item, TODAY } from './records';

export const dayNear = (before, after) =>
  fc.integer({ min: -before, max: after }).map((by) => shiftDay(TODAY, by));

const PLAIN = { customEvery: null, customUnit: null, semiDays: null };
const interval = fc.oneof(fc.integer({ min: 1, max: 14 }), fc.integer({ min: 1, max: 365 }));

export const cycle = fc
  .oneof(
    fc.record({ cycleType: fc.constantFrom('weekly', 'monthly', 'yearly') }),
    fc.record({
      cycleType: fc.constant('custom'),
      customEvery: interval,
      customUnit: fc.constantFrom('day', 'week', 'month'),
    }),
    fc.record({
      cycleType: fc.constant('semimonthly'),
      semiDays: fc
        .uniqueArray(fc.integer({ min: 1, max: 28 }), { minLength: 2, maxLength: 2 })
        .map((days) => days.sort((a, b) => a - b)),
    }),
  )
  .map((fields) => ({ ...PLAIN, ...fields }));

export const amount = fc.oneof(fc.integer({ min: 1, max: 5000 }), fc.integer({ min: 1, max: 999_999_999 }));

export const CATEGORIES = ['a', 'b', 'c', 'd', 'e'].map((id) => ({
  id,
  name: id.toUpperCase(),
  colour: '#8B5CF6',
  builtIn: false,
}));

export const subscription = fc
  .record({
    terms: cycle,
    amountMinor: amount,
    startDate: fc.oneof(dayNear(1500, 100), dayNear(20, 20)),
    trialDays: fc.option(fc.nat(45), { freq: 2 }),
    essential: fc.boolean(),
    categoryId: fc.constantFrom(null, ...CATEGORIES.map(({ id }) => id)),
    status: fc.constantFrom('active', 'active', 'active', 'archived'),
  })
  .map(({ terms, trialDays, ...fields }) =>
    item({
      ...terms,
      ...fields,
      trialEndsOn: trialDays === null ? null : shiftDay(fields.startDate, trialDays),
    }),
  );

export const subscriptions = fc.array(subscription, { maxLength: 30, size: 'max' });
