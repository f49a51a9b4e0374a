import * as fc from 'fast-check';
import { historyOf, nextCharges, totalOf } from '@/domain/charges';
import { subscriptionsCsv } from '@/domain/csv/exports';
import { ALL_TIME, localDay, monthKey, shiftDay } from '@/domain/day';
import { timelineOf } from '@/domain/timeline';
import { add, edit, install, travelTo } from '../support/phone';
import { TODAY } from '../support/records';

let app;
beforeEach(async () => (app = await install()));

const today = () => localDay(new Date());
const stored = async ({ id }) => (await app.loadLedger()).subscriptions.find((item) => item.id === id);
const charges = async (item) => historyOf(await stored(item), await app.loadChargesOf(item.id), today());
const history = async (item) =>
  (await charges(item)).map(({ date, amountMinor }) => `${date.slice(5)} ${amountMinor}`);
const next = async (item, count = 2) => nextCharges(await stored(item), today(), count);
const archive = ({ id }, paidToday = false) => app.archiveSubscription({ id, paidToday });
const SINCE_OCTOBER = { startDate: '2026-10-10' };

test('10.00 from January to March and 12.00 in April is 42.00 on the timeline, also once archived', async () => {
  const item = await add(app, { startDate: '2027-01-10' });
  travelTo('2027-04-01');
  await edit(app, item, { startDate: '2027-01-10', amount: '12' });
  travelTo('2027-05-02');
  for (const step of [() => {}, () => archive(item)]) {
    await step();
    const source = {
      subscriptions: [await stored(item)],
      frozen: await app.loadChargesIn(ALL_TIME),
      today: today(),
    };
    const past = timelineOf(source)
      .slice(0, 12)
      .filter(({ total }) => total > 0);
    expect(past.map(({ month, total }) => [monthKey(month), total])).toEqual([
      ['2027-01', 1000],
      ['2027-02', 1000],
      ['2027-03', 1000],
      ['2027-04', 1200],
    ]);
    expect(totalOf(await charges(item))).toBe(4200);
  }
});

test('an item never edited has history, and editing twice freezes it once', async () => {
  const item = await add(app, SINCE_OCTOBER);
  const expected = ['10-10 1000', '11-10 1000', '12-10 1000'];
  expect(await history(item)).toEqual(expected);
  await edit(app, item, { ...SINCE_OCTOBER, amount: '21' });
  await edit(app, item, { ...SINCE_OCTOBER, amount: '12' });
  expect(await history(item)).toEqual(expected);
  expect((await stored(item)).formerPrices).toEqual([{ until: TODAY, amountMinor: 1000 }]);
});

test('a correction rewrites only the charges under the current terms', async () => {
  const item = await add(app, SINCE_OCTOBER);
  await edit(app, item, { ...SINCE_OCTOBER, amount: '120' });
  travelTo('2027-01-20');
  await edit(app, item, { ...SINCE_OCTOBER, amount: '120', name: 'Renamed' });
  travelTo('2027-02-20');
  await edit(app, item, { ...SINCE_OCTOBER, amount: '12', correctPast: true });
  expect(await history(item)).toEqual(['10-10 1000', '11-10 1000', '12-10 1000', '01-10 1200', '02-10 1200']);
});

test('correcting the cycle removes the charges that never were', async () => {
  const item = await add(app, SINCE_OCTOBER);
  await edit(app, item, { ...SINCE_OCTOBER, cycleType: 'yearly', correctPast: true });
  expect([await history(item), await next(item)]).toEqual([['10-10 1000'], ['2027-10-10', '2028-10-10']]);
});

test('a new cycle starts on the date asked for, which exports give as the start', async () => {
  const fields = { ...SINCE_OCTOBER, hasTrial: true, trialEndsOn: '2026-11-10' };
  const item = await add(app, fields);
  await expect(
    edit(app, item, { ...fields, cycleType: 'yearly', nextChargeDate: '2027-01-05' }),
  ).rejects.toThrow(/in the past/);
  await edit(app, item, { ...fields, cycleType: 'yearly', nextChargeDate: '2027-01-10' });
  await edit(app, item, { ...fields, cycleType: 'yearly', amount: '99' });
  expect([await history(item), await next(item)]).toEqual([
    ['11-10 1000', '12-10 1000'],
    ['2027-01-10', '2028-01-10'],
  ]);
  expect(subscriptionsCsv(await app.loadLedger(), false)).toContain(
    'Item,99.00,USD,yearly,,,2027-01-10,,false,,active',
  );
});

test('moving the start of an uncharged item into the past gives it that past', async () => {
  const item = await add(app);
  await edit(app, item, { name: 'Renamed' });
  await edit(app, item, SINCE_OCTOBER);
  expect(await history(item)).toHaveLength(3);
});

test.each([
  [true, ['01-06 1000'], '2027-02-06'],
  [false, [], TODAY],
])('archiving on the day, paid: %s', async (paid, past, due) => {
  const item = await add(app);
  await archive(item, paid);
  await app.restoreSubscription(item.id);
  expect([await history(item), await next(item, 1)]).toEqual([past, [due]]);
});

test('the archived gap stays empty, through a restore and a correction', async () => {
  const fields = { startDate: '2026-12-31' };
  const item = await add(app, fields);
  await archive(item);
  travelTo('2027-04-15');
  await edit(app, item, { ...fields, name: 'Edited while archived' });
  await app.restoreSubscription(item.id);
  expect(await next(item)).toEqual(['2027-04-30', '2027-05-31']);
  travelTo('2027-05-01');
  await edit(app, item, { ...fields, amount: '9', correctPast: true });
  expect(await history(item)).toEqual(['12-31 900', '04-30 900']);
});

test('a clock set back charges nothing twice', async () => {
  const item = await add(app, SINCE_OCTOBER);
  await edit(app, item, SINCE_OCTOBER);
  travelTo('2026-11-01');
  await edit(app, item, { ...SINCE_OCTOBER, amount: '5' });
  expect([(await history(item)).length, await next(item, 1)]).toEqual([3, ['2027-01-10']]);
});

test('history matches a day-by-day record of what was paid', async () => {
  const step = fc.record({
    wait: fc.nat(20),
    action: fc.constantFrom('price', 'rename', 'toggle'),
    price: fc.integer({ min: 1, max: 50 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 8 }), async (steps) => {
      travelTo(TODAY);
      const fields = { cycleType: 'weekly', amount: '10' };
      const item = await add(app, fields);
      const paid = [];
      let [elapsed, active] = [0, true];
      for (const { wait, action, price } of steps) {
        for (const end = elapsed + wait; elapsed < end; elapsed++) {
          if (active && elapsed % 7 === 0)
            paid.push(`${shiftDay(TODAY, elapsed).slice(5)} ${fields.amount * 100}`);
        }
        travelTo(shiftDay(TODAY, elapsed));
        if (action === 'price') fields.amount = String(price);
        if (action === 'toggle')
          await ((active = !active) ? app.restoreSubscription(item.id) : archive(item));
        else await edit(app, item, fields);
      }
      const recorded = await history(item);
      await app.deleteSubscription(item.id);
      expect(recorded).toEqual(paid);
    }),
    { numRuns: 60 },
  );
});
