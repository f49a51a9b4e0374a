const numbers = new WeakMap<object, number>();
let last = 0;

/** A query key part that changes whenever the ledger replaces this object. */
export function identityOf(value: object): number {
  if (!numbers.has(value)) numbers.set(value, ++last);
  return numbers.get(value)!;
}
