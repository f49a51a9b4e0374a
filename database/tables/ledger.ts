import type { Ledger } from '@/interfaces/records';
import type { Connection } from '../driver';
import { selectCategories } from './categories';
import { selectIncomes } from './incomes';
import { selectSettings } from './settings';
import { selectSubscriptions } from './subscriptions';

/** Subscriptions must not come last: only their rows can overflow a page, and a bad overflow page fails the next read. */
export const selectLedger = async (db: Connection): Promise<Ledger> => ({
  settings: await selectSettings(db),
  categories: await selectCategories(db),
  subscriptions: await selectSubscriptions(db),
  incomes: await selectIncomes(db),
});
