import type { Connection } from './driver';
import { inTransaction } from './keyed';
import { migrate } from './migrate';
import { countRows, insertJson } from './rows';
import { CATEGORY } from './tables/categories';
import { HISTORY } from './tables/history';
import { INCOME } from './tables/incomes';
import { SETTINGS } from './tables/settings';
import { REMINDER, SUBSCRIPTION } from './tables/subscriptions';

/** Parents before the tables that refer to them. */
const TABLES = [SETTINGS, CATEGORY, SUBSCRIPTION, REMINDER, HISTORY, INCOME];
const BATCH_ROWS = 20_000;

/**
 * Fills an empty file with all of `source`. Only rows are copied, into the app's own schema, so each is
 * checked on the way. (The browser's engine has no `sqlcipher_export`.)
 */
export async function copyDatabase(source: Connection, target: Connection): Promise<void> {
  await migrate(target);
  await inTransaction(target, async () => {
    await target.exec('DELETE FROM settings');
    for (const table of TABLES) {
      const columns = table.columns.join();
      const total = await countRows(source, table);
      for (let offset = 0; offset < total; offset += BATCH_ROWS) {
        const [batch] = await source.query<{ json: string }>(
          `SELECT json_group_array(json_array(${columns})) AS json
           FROM (SELECT ${columns} FROM ${table.name} LIMIT ${BATCH_ROWS} OFFSET ${offset})`,
        );
        await insertJson(target, table, batch!.json);
      }
    }
  });
}
