import type { Day, DayRange, FrozenCharge, IncomeInput, Ledger, Subscription } from '@/interfaces/records';
import { categoryFinder } from '../categories';
import { chargesOn, liveChargeDays } from '../charges';
import { plainAmount } from '../currency';
import { shiftDay } from '../day';
import { compareText } from '../text';
import { ALL_COLUMNS, PLAIN_COLUMNS } from './columns';
import { writeCsv } from './write';

function recurringCells(item: IncomeInput, start: Day, currency: string): string[] {
  const every = item.semiDays?.join('+') ?? String(item.customEvery ?? '');
  return [
    item.name,
    plainAmount(item.amountMinor, currency),
    currency,
    item.cycleType,
    every,
    item.customUnit ?? '',
    start,
  ];
}

function categoryNamer({ categories }: Ledger): (item: Subscription) => string {
  const find = categoryFinder(categories);
  return (item) => (item.categoryId ? find(item.categoryId).name : '');
}

export function subscriptionsCsv(ledger: Ledger, advanced: boolean): string {
  const columns = advanced ? ALL_COLUMNS : PLAIN_COLUMNS;
  const categoryOf = categoryNamer(ledger);
  const rows = ledger.subscriptions.map((item) =>
    [
      ...recurringCells(item, item.anchorDate ?? item.startDate, ledger.settings.currency),
      categoryOf(item),
      String(item.essential),
      // A trial from before a change of cycle would take over as the anchor on import.
      item.anchorDate ? '' : (item.trialEndsOn ?? ''),
      item.status,
      item.notes,
      item.reminders.join('+') || 'none',
    ].slice(0, columns.length),
  );
  return writeCsv([columns, ...rows]);
}

/** The first column is not called `name`, so that the file cannot be imported as subscriptions by mistake. */
export const incomeCsv = ({ incomes, settings }: Ledger): string =>
  writeCsv([
    ['income', ...PLAIN_COLUMNS.slice(1, 7)],
    ...incomes.map((income) => recurringCells(income, income.startDate, settings.currency)),
  ]);

export const categoriesCsv = ({ categories }: Ledger): string =>
  writeCsv([
    ['name', 'colour', 'built_in'],
    ...categories.map(({ name, colour, builtIn }) => [name, colour, String(builtIn)]),
  ]);

/** Past charges within `range`. `frozen` holds the stored ones of that range. */
export function historyCsv(
  ledger: Ledger,
  frozen: readonly FrozenCharge[],
  range: DayRange,
  today: Day,
): string {
  const { currency } = ledger.settings;
  const past = { from: range.from, to: range.to < today ? range.to : shiftDay(today, -1) };
  const items = new Map(ledger.subscriptions.map((item) => [item.id, item]));
  const categoryOf = categoryNamer(ledger);
  const rows = ledger.subscriptions
    .flatMap((item) => chargesOn(item.id, liveChargeDays(item, past), item.amountMinor))
    .concat(frozen)
    .sort((a, b) => compareText(a.date, b.date))
    .map(({ subscriptionId, date, amountMinor }) => {
      const item = items.get(subscriptionId)!;
      return [date, item.name, plainAmount(amountMinor, currency), currency, categoryOf(item)];
    });
  return writeCsv([['date', 'name', 'amount', 'currency', 'category'], ...rows]);
}
