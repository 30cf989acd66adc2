import { sql } from 'drizzle-orm';

import type { Database } from '../../platform/database';
import { initializeDatabase } from '../initialize-database';

/** Returns the database to the state of a fresh install. Reads the table list, so it misses none. */
export function eraseDatabase(database: Database): void {
  const tables = database.all<{ name: string }>(sql`
    select name from sqlite_master
    where type = 'table' and name not glob 'sqlite_*' and name <> '__drizzle_migrations'
  `);
  // SQLite otherwise leaves the text of deleted rows in the file, which the system backs up.
  database.all(sql`pragma secure_delete = on`);
  for (const { name } of tables) database.run(sql`delete from ${sql.identifier(name)}`);
  initializeDatabase(database);
}
