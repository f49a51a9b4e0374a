import type { Day, Subscription } from '@/interfaces/records';
import { categoryKey } from './categories';
import { isActive, nextCharges } from './charges';
import { compareText, foldForSearch } from './text';

export type Need = 'all' | 'essential' | 'optional';
export type SortOrder = 'date' | 'amount' | 'name';

export interface ListOptions {
  archived: boolean;
  search: string;
  sort: SortOrder;
  need: Need;
  /** Category keys; empty for all. */
  categories: string[];
}

export interface ListEntry {
  item: Subscription;
  next: Day | undefined;
}

export const meetsNeed = (item: Subscription, need: Need): boolean =>
  need === 'all' || item.essential === (need === 'essential');

export function listSubscriptions(
  items: readonly Subscription[],
  options: ListOptions,
  today: Day,
  compareNames: (a: string, b: string) => number,
): ListEntry[] {
  const search = foldForSearch(options.search.trim());
  const orders: Record<SortOrder, (a: ListEntry, b: ListEntry) => number> = {
    date: (a, b) => compareText(a.next ?? '', b.next ?? '') || compareText(a.item.name, b.item.name),
    amount: (a, b) => b.item.amountMinor - a.item.amountMinor,
    name: (a, b) => compareNames(a.item.name, b.item.name),
  };
  return items
    .filter(
      (item) =>
        isActive(item) !== options.archived &&
        meetsNeed(item, options.need) &&
        (options.categories.length === 0 || options.categories.includes(categoryKey(item))) &&
        (search === '' || foldForSearch(item.name).includes(search)),
    )
    .map((item) => ({ item, next: nextCharges(item, today, 1)[0] }))
    .sort(orders[options.sort]);
}
