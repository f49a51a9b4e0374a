import type { Connection } from '@/database/driver';
import { newId } from '@/database/ids';
import { countRows, deleteRow } from '@/database/rows';
import { write } from '@/database/session';
import { deleteChargesFrom, insertCharges } from '@/database/tables/history';
import { selectSettings } from '@/database/tables/settings';
import { selectSubscription, SUBSCRIPTION, upsertSubscriptions } from '@/database/tables/subscriptions';
import type { SubscriptionDraft } from '@/domain/drafts';
import { UserError } from '@/domain/errors';
import { valueOrThrow } from '@/domain/fields';
import * as lifecycle from '@/domain/lifecycle';
import { checkReminderCount, checkSubscriptionTotal } from '@/domain/tiers';
import { checkEdit } from '@/domain/validation';
import type { LedgerChange } from '@/interfaces/changes';
import type { Subscription } from '@/interfaces/records';

async function existing(db: Connection, id: string): Promise<Subscription> {
  const item = await selectSubscription(db, id);
  if (!item) throw new UserError('This subscription no longer exists.');
  return item;
}

async function store(
  db: Connection,
  { item, discardFrom, charges }: lifecycle.Revision,
): Promise<LedgerChange> {
  await upsertSubscriptions(db, [item]);
  if (discardFrom) await deleteChargesFrom(db, item.id, discardFrom);
  await insertCharges(db, charges);
  return { saved: item };
}

export const saveSubscription = ({
  id,
  draft,
}: {
  id?: string;
  draft: SubscriptionDraft;
}): Promise<LedgerChange> =>
  write(async (db) => {
    const now = new Date();
    const { currency, proEntitlement } = await selectSettings(db);
    const before = id ? await existing(db, id) : undefined;
    const { input, choices } = valueOrThrow(checkEdit(draft, before, currency, now));
    checkReminderCount(proEntitlement, input.reminders.length, before?.reminders.length ?? 0);
    if (before) return store(db, lifecycle.editSubscription(before, input, choices, now));
    checkSubscriptionTotal(proEntitlement, (await countRows(db, SUBSCRIPTION)) + 1);
    return store(db, {
      item: lifecycle.createSubscription(newId(), input, now),
      discardFrom: null,
      charges: [],
    });
  });

export const archiveSubscription = ({
  id,
  paidToday,
}: {
  id: string;
  paidToday: boolean;
}): Promise<LedgerChange> =>
  write(async (db) =>
    store(db, lifecycle.archiveSubscription(await existing(db, id), paidToday, new Date())),
  );

export const restoreSubscription = (id: string): Promise<LedgerChange> =>
  write(async (db) => {
    checkSubscriptionTotal((await selectSettings(db)).proEntitlement, await countRows(db, SUBSCRIPTION));
    return store(db, lifecycle.restoreSubscription(await existing(db, id), new Date()));
  });

export const deleteSubscription = (id: string): Promise<LedgerChange> =>
  write(async (db) => {
    await deleteRow(db, SUBSCRIPTION, id);
    return { deletedId: id };
  });
