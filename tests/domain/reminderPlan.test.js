import * as fc from 'fast-check';
import { localDay, localInstant, localTime } from '@/domain/day';
import { planReminders, subscriptionOfNotice, trialSavedTooLate } from '@/domain/reminderPlan';
import { subscriptions } from '../support/arbitraries';
import { item, noon, TODAY } from '../support/records';

const SETTINGS = { reminderTime: '09:00', proEntitlement: 'lifetime', namesInReminders: false };
const TEN = [1, 2, 3, 5, 7, 10, 14, 21, 30, 0];

const plan = (items, { now = noon(TODAY), pending = [], ...settings } = {}) =>
  planReminders(
    { subscriptions: items, settings: { ...SETTINGS, ...settings } },
    pending,
    now,
    (minor) => `${minor}c`,
  );
const times = (notices) => notices.map(({ fireAt }) => `${localDay(fireAt)} ${localTime(fireAt)}`).sort();

test('a reminder on the morning after the clocks change in Auckland fires at 09:00 local time', () => {
  const [first] = plan([item({ startDate: '2027-04-05' })], { now: noon('2027-04-01') });
  const expected = {
    UTC: '2027-04-04T09:00',
    'America/Santiago': '2027-04-04T13:00',
    'Pacific/Auckland': '2027-04-03T21:00',
  };
  expect(times([first])).toEqual(['2027-04-04 09:00']);
  expect(first.fireAt.toISOString().slice(0, 16)).toBe(expected[process.env.TZ]);
});

test('a reminder has the next two renewals whose time is still ahead', () => {
  const items = [item({ startDate: '2027-01-07' })];
  expect(times(plan(items, { now: localInstant(TODAY, '08:59') }))).toEqual([
    '2027-01-06 09:00',
    '2027-02-06 09:00',
  ]);
  expect(times(plan(items, { now: localInstant(TODAY, '09:00') }))).toEqual([
    '2027-02-06 09:00',
    '2027-03-06 09:00',
  ]);
});

test('a trial has one warning, and renewals after it', () => {
  const items = [item({ trialEndsOn: '2027-01-09' })];
  expect(plan(items)).toMatchObject([
    { title: 'A trial ends tomorrow', fireAt: localInstant('2027-01-08', '09:00') },
  ]);
  expect(times(plan(items, { now: noon('2027-01-08') }))).toEqual(['2027-02-08 09:00', '2027-03-08 09:00']);
});

test('a trial saved too late warns once more, if a reminder time is left', () => {
  const late = item({ trialEndsOn: '2027-01-09', reminders: [7] });
  const warnings = (items, now) => plan(items, { now }).filter(({ title }) => title.includes('trial'));
  expect(trialSavedTooLate(late, SETTINGS)).toBe(true);
  expect(warnings([late])).toMatchObject([
    { title: 'A trial ends in 2 days', fireAt: localInstant('2027-01-07', '09:00') },
  ]);
  expect(warnings([late], noon('2027-01-07'))).toEqual([]);
  expect(warnings([item({ trialEndsOn: TODAY })])).toEqual([]);
  expect(trialSavedTooLate({ ...late, reminders: [7, 1] }, SETTINGS)).toBe(false);
});

test('one of today’s that is not yet delivered stays, unless its item is archived', () => {
  const one = item({ startDate: '2027-01-07' });
  const pending = plan([one], { now: localInstant(TODAY, '08:00') });
  const now = localInstant(TODAY, '09:05');
  expect(plan([one], { now, pending })).toContain(pending[0]);
  expect(plan([{ ...one, status: 'archived' }], { now, pending })).toEqual([]);
  expect(plan([one], { now: noon('2027-01-07'), pending })).not.toContain(pending[0]);
});

test('40 items with 10 reminders each leave 64, with every item’s next among them', () => {
  const items = Array.from({ length: 40 }, (_, at) =>
    item({
      reminders: TEN,
      cycleType: at % 2 ? 'yearly' : 'weekly',
      startDate: `2026-${10 + (at % 3)}-${10 + (at % 19)}`,
    }),
  );
  const notices = plan(items);
  expect(notices).toHaveLength(64);
  for (const one of items) {
    const own = notices.filter(({ id }) => subscriptionOfNotice(id) === one.id);
    expect(times(own)[0]).toBe(times(plan([one]))[0]);
    expect(times(own.filter(({ body }) => body.includes('Open the app')))).toEqual([times(own).at(-1)]);
  }
});

test('over the cap, a far trial goes before near renewals', () => {
  const trial = item({ trialEndsOn: '2027-12-01' });
  const notices = plan([...Array.from({ length: 70 }, () => item({ startDate: '2027-01-10' })), trial]);
  expect(notices.map(({ id }) => subscriptionOfNotice(id))).toContain(trial.id);
});

test('names and amounts appear only when asked for', () => {
  const items = [item({ name: 'Film Club', startDate: '2027-01-10' })];
  expect(JSON.stringify(plan(items))).not.toMatch(/Film|1000c/);
  expect(plan(items, { namesInReminders: true })[0]).toMatchObject({
    title: 'Film Club renews tomorrow',
    body: 'You will be charged 1000c.',
  });
});

test('any plan is in the future, within the cap and free of duplicates', () => {
  fc.assert(
    fc.property(subscriptions, fc.subarray(TEN), (items, reminders) => {
      const notices = plan(items.map((one) => ({ ...one, reminders })));
      expect(notices.length).toBeLessThanOrEqual(64);
      expect(new Set(notices.map(({ id }) => id)).size).toBe(notices.length);
      expect(notices.filter(({ fireAt }) => fireAt <= noon(TODAY))).toEqual([]);
    }),
  );
});
