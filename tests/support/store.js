import { insertRows } from '@/database/rows';
import { write } from '@/database/session';
import { CATEGORY } from '@/database/tables/categories';
import { insertCharges } from '@/database/tables/history';
import { INCOME } from '@/database/tables/incomes';
import { updateSettings } from '@/database/tables/settings';
import { upsertSubscriptions } from '@/database/tables/subscriptions';

/** Writes a whole made-up ledger into an empty database. */
export const store = ({ currency, categories, subscriptions, incomes, frozen }) =>
  write(async (db) => {
    await updateSettings(db, { currency, onboarded: true });
    await insertRows(db, CATEGORY, categories);
    await insertRows(db, INCOME, incomes);
    await upsertSubscriptions(db, subscriptions);
    for (let at = 0; at < frozen.length; at += 20_000) await insertCharges(db, frozen.slice(at, at + 20_000));
  });
