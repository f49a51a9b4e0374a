import type { AmountUse } from '@/domain/currencyChange';
import type { Day, DayRange, FrozenCharge, Minor } from '@/interfaces/records';
import type { Connection } from '../driver';
import { newId } from '../ids';
import { insertRows, jsonRow, selectRows, type Table } from '../rows';

const FIELDS: Table = { name: 'chargeHistory', columns: ['subscriptionId', 'date', 'amountMinor'] };
export const HISTORY: Table = { ...FIELDS, columns: ['id', ...FIELDS.columns] };

export const selectChargesIn = (db: Connection, { from, to }: DayRange): Promise<FrozenCharge[]> =>
  selectRows(db, jsonRow(FIELDS), 'chargeHistory WHERE date BETWEEN ? AND ?', [from, to]);

export const selectChargesOf = (db: Connection, id: string): Promise<FrozenCharge[]> =>
  selectRows(db, `${jsonRow(FIELDS)} ORDER BY date`, 'chargeHistory WHERE subscriptionId = ?', [id]);

export const insertCharges = (db: Connection, charges: readonly FrozenCharge[]): Promise<void> =>
  insertRows(
    db,
    HISTORY,
    charges.map((charge) => ({ ...charge, id: newId() })),
  );

export async function deleteChargesFrom(db: Connection, id: string, from: Day): Promise<void> {
  await db.query('DELETE FROM chargeHistory WHERE subscriptionId = ? AND date >= ?', [id, from]);
}

export const selectChargedAmounts = (db: Connection): Promise<AmountUse[]> =>
  db.query(
    `SELECT name, charge.amountMinor, count(*) AS count FROM chargeHistory AS charge
     JOIN subscription ON subscription.id = subscriptionId GROUP BY subscriptionId, charge.amountMinor`,
  );

/** `replacements` maps every stored amount to its new value. */
export async function replaceChargedAmounts(db: Connection, replacements: [Minor, Minor][]): Promise<void> {
  await db.query(
    `WITH replacement AS MATERIALIZED (SELECT CAST(value ->> 0 AS INTEGER) AS was, value ->> 1 AS becomes FROM json_each(?))
     UPDATE chargeHistory SET amountMinor = becomes FROM replacement WHERE amountMinor = was`,
    [JSON.stringify(replacements)],
  );
}
