/** What two names must share to count as the same. */
export const foldName = (name: string): string =>
  name.normalize('NFC').replace(/\s+/g, ' ').trim().toLowerCase();

/** For searching: also ignores accents. */
export const foldForSearch = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

/** Orders by code unit, which is chronological for days. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);
