import type { Database as SqlJsDatabase } from 'sql.js';

/** Calls `onStatement` before each statement that Drizzle runs. If it throws, the statement fails. */
export function interceptStatements(
  client: SqlJsDatabase,
  onStatement: (sql: string) => void,
): void {
  const prepareStatement = client.prepare.bind(client);
  client.prepare = (sql, parameters) => {
    onStatement(sql);
    return prepareStatement(sql, parameters);
  };
}

export function isWriteStatement(sql: string): boolean {
  return /^\s*(insert|update|delete)\b/i.test(sql);
}
