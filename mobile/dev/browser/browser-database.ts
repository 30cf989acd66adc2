import { drizzle } from 'drizzle-orm/sql-js';
import { get, keys, set } from 'idb-keyval';
import type { Database as SqlJsDatabase } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Database } from '../../src/platform/database';
import { injectDatabaseFaults } from '../database-faults';
import { interceptStatements, isWriteStatement } from '../sql-interceptor';

function getInitialFile(): Uint8Array {
  const base64 = window.previewOptions?.initialDatabase ?? '';
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

/** `export` closes the connection, so it runs in a microtask, after the transaction has ended. */
function saveAfterWrites(client: SqlJsDatabase, fileName: string): void {
  let isSaveScheduled = false;
  interceptStatements(client, (sql) => {
    if (isSaveScheduled || !isWriteStatement(sql)) return;
    isSaveScheduled = true;
    queueMicrotask(() => {
      isSaveScheduled = false;
      void set(fileName, client.export());
    });
  });
}

/** Opens a sql.js database that is saved in IndexedDB under `fileName`. */
export async function openBrowserDatabase(fileName: string): Promise<Database> {
  const [sqlJs, savedFile] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    get<Uint8Array>(fileName),
  ]);
  const client = new sqlJs.Database(savedFile ?? getInitialFile());
  if (savedFile === undefined) await set(fileName, client.export());
  saveAfterWrites(client, fileName);
  injectDatabaseFaults(client, () => window.previewOptions?.faults ?? {});
  return drizzle(client);
}

/** IndexedDB runs transactions in order, so a read completes after every earlier save. */
export async function waitUntilDatabaseSaved(): Promise<void> {
  await keys();
}
