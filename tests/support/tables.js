/** Every row of every table, found from the schema itself so that no table can be forgotten. */
export const dumpTables = (app) =>
  app.read(async (db) => {
    const tables = {};
    for (const { name } of await db.query("SELECT name FROM sqlite_schema WHERE type = 'table'")) {
      tables[name] = await db.query(`SELECT * FROM ${name} ORDER BY 1`);
    }
    return tables;
  });
