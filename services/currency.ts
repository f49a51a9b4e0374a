import type { Connection } from '@/database/driver';
import { upsertRows } from '@/database/rows';
import { read, write } from '@/database/session';
import { replaceChargedAmounts, selectChargedAmounts } from '@/database/tables/history';
import { INCOME } from '@/database/tables/incomes';
import { selectLedger } from '@/database/tables/ledger';
import { updateSettings } from '@/database/tables/settings';
import { SUBSCRIPTION } from '@/database/tables/subscriptions';
import { digitsOf } from '@/domain/currency';
import { countRoundedAmounts, keepFaceValue } from '@/domain/currencyChange';
import type { LedgerChange } from '@/interfaces/changes';
import type { Ledger, Minor } from '@/interfaces/records';

async function survey(
  db: Connection,
  to: string,
): Promise<{ ledger: Ledger; charged: Minor[]; rounded: number }> {
  const ledger = await selectLedger(db);
  const charged = await selectChargedAmounts(db);
  const current = [...ledger.subscriptions, ...ledger.incomes].map(({ name, amountMinor }) => ({
    name,
    amountMinor,
    count: 1,
  }));
  const rounded = countRoundedAmounts([...current, ...charged], ledger.settings.currency, to);
  return { ledger, charged: [...new Set(charged.map((use) => use.amountMinor))], rounded };
}

/** How many amounts a change would round. Throws if the change would be refused. */
export const previewCurrencyChange = (to: string): Promise<number> =>
  read(async (db) => (await survey(db, to)).rounded);

/** Converts nothing: 12.00 becomes 12, everywhere. */
export const changeCurrency = (to: string): Promise<LedgerChange> =>
  write(async (db) => {
    const { ledger, charged } = await survey(db, to);
    const from = ledger.settings.currency;
    const settings = await updateSettings(db, { currency: to });
    if (digitsOf(from) === digitsOf(to)) return { settings };

    const rescaled = <Priced extends { amountMinor: Minor }>(record: Priced): Priced => ({
      ...record,
      amountMinor: keepFaceValue(record.amountMinor, from, to),
    });
    const subscriptions = ledger.subscriptions.map((item) => ({
      ...rescaled(item),
      formerPrices: item.formerPrices.map(rescaled),
    }));
    const incomes = ledger.incomes.map(rescaled);
    await upsertRows(db, SUBSCRIPTION, subscriptions);
    await upsertRows(db, INCOME, incomes);
    await replaceChargedAmounts(
      db,
      charged.map((amount) => [amount, keepFaceValue(amount, from, to)]),
    );
    return { settings, subscriptions, incomes };
  });
