import type { Subscription } from '@/interfaces/records';
import type { Connection } from '../driver';
import { newId } from '../ids';
import { insertRows, jsonRow, selectRows, upsertRows, type Table } from '../rows';
import { INCOME } from './incomes';

export const SUBSCRIPTION: Table = {
  name: 'subscription',
  columns: [
    ...INCOME.columns,
    'categoryId',
    'essential',
    'trialEndsOn',
    'notes',
    'status',
    'anchorDate',
    'frozenThrough',
    'termsSince',
    'gaps',
    'formerPrices',
    'archivedAt',
    'createdAt',
    'updatedAt',
  ],
  booleans: ['essential'],
  lists: ['semiDays', 'gaps', 'formerPrices'],
};

export const REMINDER: Table = {
  name: 'reminder',
  columns: ['id', 'subscriptionId', 'position', 'daysBefore'],
};

const ROW = jsonRow(SUBSCRIPTION, {
  reminders:
    'json((SELECT json_group_array(daysBefore ORDER BY position) FROM reminder WHERE subscriptionId = subscription.id))',
});

export const selectSubscriptions = (db: Connection): Promise<Subscription[]> =>
  selectRows(db, ROW, SUBSCRIPTION.name);

export const selectSubscription = async (db: Connection, id: string): Promise<Subscription | undefined> =>
  (await selectRows<Subscription>(db, ROW, `${SUBSCRIPTION.name} WHERE id = ?`, [id]))[0];

export async function upsertSubscriptions(db: Connection, items: readonly Subscription[]): Promise<void> {
  await upsertRows(db, SUBSCRIPTION, items);
  await db.query('DELETE FROM reminder WHERE subscriptionId IN (SELECT value FROM json_each(?))', [
    JSON.stringify(items.map((item) => item.id)),
  ]);
  const reminders = items.flatMap((item) =>
    item.reminders.map((daysBefore, position) => ({
      id: newId(),
      subscriptionId: item.id,
      position,
      daysBefore,
    })),
  );
  await insertRows(db, REMINDER, reminders);
}
