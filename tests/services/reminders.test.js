import { localInstant } from '@/domain/day';
import { add, device, install, launch } from '../support/phone';
import { TODAY } from '../support/records';

const sync = async (app) => app.syncReminders(await app.loadLedger());
const pending = () => [...device.notifications.pending.values()];
const triggers = () =>
  pending()
    .map(({ trigger }) => trigger.date.toISOString().slice(0, 16))
    .sort();

test('relaunching twice makes no duplicates, and schedules nothing again', async () => {
  const app = await install();
  await add(app, { startDate: '2027-01-20' });
  await sync(app);
  const first = pending();
  await sync(await launch());
  await sync(await launch());
  expect(triggers()).toEqual(['2027-01-19T09:00', '2027-02-19T09:00']);
  pending().forEach((request, at) => expect(request).toBe(first[at]));
});

test('the pending list follows the time, the tier and archiving', async () => {
  const app = await install({ pro: true });
  const { id } = await add(app, { startDate: '2027-01-20', reminders: ['7', '1', '3'] });
  expect((await sync(app)).pending).toHaveLength(6);
  await app.saveReminderSettings({ reminderTime: '18:30' });
  await app.billingControls.change({ entitlement: 'none' });
  await app.checkEntitlement();
  await sync(app);
  expect(triggers()).toEqual(['2027-01-13T18:30', '2027-02-13T18:30']);
  await app.archiveSubscription({ id, paidToday: false });
  await sync(app);
  expect(pending()).toEqual([]);
});

test('at the system’s cap, a new item still gets its reminder', async () => {
  const app = await install({ pro: true });
  for (let at = 0; at < 40; at++) await add(app, { startDate: '2027-01-20' });
  await sync(app);
  const { id } = await add(app, { startDate: '2027-03-20' });
  await sync(app);
  expect(pending()).toHaveLength(64);
  expect(pending().some(({ identifier }) => identifier.startsWith(id))).toBe(true);
});

test('a late 09:00 reminder survives planning at 09:05', async () => {
  jest.setSystemTime(localInstant(TODAY, '08:00'));
  const app = await install();
  await add(app, { startDate: '2027-01-07' });
  await sync(app);
  jest.setSystemTime(localInstant(TODAY, '09:05'));
  expect((await sync(app)).failed).toBe(false);
  expect(triggers()[0]).toBe('2027-01-06T09:00');
});

test.each([
  ['Android before its first prompt', { status: 'denied', granted: false, canAskAgain: true }, 'unasked', 2],
  [
    'iOS before its first prompt',
    { status: 'undetermined', granted: false, canAskAgain: true },
    'unasked',
    2,
  ],
  ['a refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied', 0],
])('%s', async (_, answer, permission, afterAsking) => {
  device.permission = answer;
  const app = await install();
  await add(app);
  expect(await sync(app)).toEqual({ permission, pending: [], failed: false });
  await app.askForReminders();
  expect((await sync(app)).pending).toHaveLength(afterAsking);
});

test('switched off in Android’s settings counts as denied, and schedule returns nothing', async () => {
  device.permission = { status: 'denied', granted: true, canAskAgain: true };
  const { reminders } = require('@/platform/reminders');
  expect(await reminders.getPermission()).toBe('denied');
  expect(await reminders.schedule('id', new Date('2028-01-01'), 'Title', 'Body')).toBeUndefined();
  expect(await device.notificationHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test('a scheduling failure is reported, not thrown', async () => {
  device.notifications.failing = true;
  const app = await install();
  await add(app);
  expect((await sync(app)).failed).toBe(true);
});
